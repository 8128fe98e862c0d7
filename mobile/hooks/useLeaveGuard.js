import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { askBeforeClosing } from "../platform/closing";
import { confirm } from "../services/confirm";

/** Asks, with a `warning`, before a screen with unsaved changes is left. Call the returned function once they are saved. */
export const useLeaveGuard = (hasChanges, warning) => {
  const { t } = useTranslation("planner");
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const question = { title: t("discard.question"), message: warning, destructive: true };
    if (isSaved.current || (await confirm({ ...question, confirmLabel: t("discard.confirm") }))) {
      navigation.dispatch(action);
    }
  });
  useEffect(() => (hasChanges ? askBeforeClosing() : undefined), [hasChanges]);

  return () => {
    isSaved.current = true;
  };
};
