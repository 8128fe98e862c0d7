import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSettings } from "../../../hooks/useSettings";
import ActionButton from "../../common/ActionButton";
import Dialog from "../../common/Dialog";
import Notice from "../../common/Notice";

const ICONS = { roaming: "signal-cellular-outline", battery: "battery-alert-variant-outline" };

/** The roaming and battery warnings, until they have been closed once. */
const FirstWarnings = () => {
  const { t } = useTranslation("recorder");
  const { warningsSeen, isRestored, change } = useSettings();
  const isFocused = useIsFocused();
  if (!isRestored || warningsSeen || !isFocused) return null;
  const close = () => change({ warningsSeen: true });
  return (
    <Dialog testID="recorder-warnings" title={t("warnings.title")} onClose={close}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <Notice key={name} tone="warning" icon={icon} title={t(`warnings.${name}Title`)} text={t(`warnings.${name}`)} />
      ))}
      <ActionButton testID="recorder-warnings-ok" label={t("warnings.ok")} onPress={close} />
    </Dialog>
  );
};

export default FirstWarnings;
