import { useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, Text } from "react-native";
import { useHeaderHeight } from "@react-navigation/elements";
import { readingColumn, sizes, spacing, type } from "../../styles/theme";
import PillToggle from "../common/PillToggle";
import CredentialsForm from "./sections/CredentialsForm";

const MODES = ["signIn", "register"];

/** Signs in or registers, then returns to the screen that asked for it. */
const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation("account");
  const [mode, setMode] = useState("signIn");
  const headerHeight = useHeaderHeight();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text style={type.body}>{t("benefits")}</Text>
        <PillToggle
          testID="account-mode"
          label={t("screens.Account")}
          options={MODES.map(value => ({ value, label: t(value) }))}
          value={mode}
          onChange={setMode}
        />
        <CredentialsForm isNew={mode === "register"} onDone={() => navigation.isFocused() && navigation.goBack()} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    ...readingColumn,
    maxWidth: sizes.panel + 2 * spacing.lg,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingBottom: 2 * spacing.xl,
  },
});

export default SignInScreen;
