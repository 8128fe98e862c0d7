import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing, type } from "../../../styles/theme";
import { formatDuration, formatHeight, formatLength } from "../../../utils/format";
import ActionButton from "../../common/ActionButton";
import Figure from "../elements/Figure";

const remarksOn = (tour, { isReversed, gaps, branches }) =>
  [
    isReversed && "reversed",
    gaps.length > 0 ? "caveats.gaps" : tour.isPartial && "caveats.partial",
    branches.length > 0 && "caveats.branches",
    tour.hasBranches && branches.length === 0 && "caveats.countedBranches",
  ].filter(Boolean);

/** What is left of the walk, and the buttons that turn it round and end it. */
const ProgressPanel = ({ tour, course, left, reverse, isBeside, onEnd }) => {
  const { t } = useTranslation("navigate");
  const { bottom } = useSafeAreaInsets();
  const remarks = remarksOn(tour, course).map(key => t(key));
  const pill = { variant: "outline", style: styles.pill };
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
    >
      <View style={styles.row}>
        <Figure testID="navigate-length" label={t("left.length")} value={formatLength(left.lengthM)} />
        <Figure testID="navigate-ascent" label={t("left.ascent")} value={formatHeight(left.ascentM)} />
        <Figure testID="navigate-duration" label={t("left.duration")} value={formatDuration(left.durationMin)} />
      </View>
      {remarks.length > 0 && (
        <Text testID="navigate-remarks" style={styles.remarks}>
          {remarks.join(" ")}
        </Text>
      )}
      <View style={styles.row}>
        <ActionButton {...pill} testID="navigate-reverse" icon="swap-vertical" label={t("reverse")} onPress={reverse} />
        <ActionButton {...pill} testID="navigate-end" icon="close" label={t("end")} onPress={onEnd} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: colors.accent },
  below: { maxHeight: "45%", borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  beside: { width: sizes.panel },
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  remarks: { ...type.subtitle, textAlign: "center", color: colors.onAccent },
  pill: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.pill },
});

export default ProgressPanel;
