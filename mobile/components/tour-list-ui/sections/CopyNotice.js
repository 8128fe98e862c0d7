import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCatalogue } from "../../../hooks/useCatalogue";
import { spacing } from "../../../styles/theme";
import Notice from "../../common/Notice";

/** Says when the phone's copy is unsaved, or could not be updated for another reason than being offline. */
const CopyNotice = () => {
  const { t } = useTranslation("tours");
  const { error, isUnsaved, refresh } = useCatalogue();
  const failure = error && !error.isUnreachable && t(error.code === "newer" ? "needsUpdate" : "notRefreshed");
  const text = isUnsaved ? t("unsaved") : failure;
  if (!text) return null;
  return (
    <Notice
      testID="copy-notice"
      tone="warning"
      text={text}
      action={{ label: t("retry"), onPress: refresh }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
});

export default CopyNotice;
