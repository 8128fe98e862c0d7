import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "../../styles/theme";

/** The accent-coloured panel of figures and buttons below a map, or `isBeside` it. */
const FilledPanel = ({ isBeside, children }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
    >
      {children}
    </ScrollView>
  );
};

/** The style of a row in the panel. */
export const panelRow = { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm };

/** The props of an ActionButton in the panel. */
export const panelPill = {
  variant: "outline",
  style: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.pill },
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: colors.accent },
  below: { maxHeight: "45%", borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  beside: {
    width: sizes.panel - 2 * spacing.md,
    maxHeight: "100%",
    alignSelf: "flex-start",
    margin: spacing.md,
    borderRadius: radii.panel,
  },
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.md },
});

export default FilledPanel;
