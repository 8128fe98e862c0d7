import {
  loginSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  registrationSchema,
} from "@alpine-tours/core/accounts/schemas.js";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../../hooks/useAccount";
import { describeError } from "../../../utils/describeError";
import ActionButton from "../../common/ActionButton";
import Notice from "../../common/Notice";
import RoundButton from "../../common/RoundButton";
import FormField from "../elements/FormField";

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

/** The fields to sign in with, or to register with when `isNew`. Typed text survives a change of mode. */
const CredentialsForm = ({ isNew, onDone }) => {
  const { t } = useTranslation("account");
  const { register, signIn } = useAccount();
  const [showsPassword, setShowsPassword] = useState(false);
  const [failure, setFailure] = useState(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(isNew ? registrationSchema : loginSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });

  const submit = handleSubmit(async values => {
    setFailure(null);
    try {
      await (isNew ? register : signIn)(values);
      onDone();
    } catch (error) {
      setFailure({ error, isNew });
    }
  });

  const leadingTo = name => ({
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => setFocus(name),
  });

  return (
    <>
      {isNew && (
        <FormField
          control={control}
          name="displayName"
          autoComplete="name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          {...leadingTo("email")}
        />
      )}
      <FormField
        control={control}
        name="email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        {...leadingTo("password")}
      />
      <FormField
        control={control}
        name="password"
        hint={isNew ? t("passwordHint", PASSWORD_LIMITS) : undefined}
        invalidText={isNew ? t("invalid.newPassword", PASSWORD_LIMITS) : undefined}
        secureTextEntry={!showsPassword}
        autoComplete={isNew ? "new-password" : "current-password"}
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submit}
        trailing={
          <RoundButton
            flat
            icon={showsPassword ? "eye-off-outline" : "eye-outline"}
            label={t(showsPassword ? "hidePassword" : "showPassword")}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      {failure?.isNew === isNew && (
        <Notice testID="account-failure" tone="danger" text={describeError(failure.error)} />
      )}
      <ActionButton
        testID="account-submit"
        label={t(isNew ? "register" : "signIn")}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
};

export default CredentialsForm;
