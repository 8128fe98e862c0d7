import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useStore } from "zustand";
import { answerQuestion, questionStore } from "../../services/confirm";
import { type } from "../../styles/theme";
import ActionButton from "./ActionButton";
import Dialog from "./Dialog";

/** Shows the questions that `confirm` asks, one at a time. The app mounts it once. */
const ConfirmDialog = () => {
  const { t } = useTranslation();
  const question = useStore(questionStore, state => state.waiting[0]);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t("cancel"), destructive } = question;
  return (
    <Dialog title={title} testID="confirm" onClose={() => answerQuestion(false)}>
      {message && <Text style={type.body}>{message}</Text>}
      <ActionButton
        testID="confirm-yes"
        label={confirmLabel}
        variant={destructive ? "danger" : "filled"}
        onPress={() => answerQuestion(true)}
      />
      <ActionButton testID="confirm-no" label={cancelLabel} variant="plain" onPress={() => answerQuestion(false)} />
    </Dialog>
  );
};

export default ConfirmDialog;
