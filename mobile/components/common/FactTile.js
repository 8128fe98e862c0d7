import { StyleSheet, Text, View } from "react-native";
import { colors, radii, sizes, spacing, type } from "../../styles/theme";
import Icon from "./Icon";

/** A small grey tile with a figure and its name. Lay several out in a wrapping row. */
const FactTile = ({ icon, label, value, style, testID }) => (
  <View accessible testID={testID} style={[styles.tile, style]}>
    <View style={styles.caption}>
      {icon && <Icon name={icon} size={sizes.smallIcon} color={colors.accent} />}
      <Text style={styles.label}>{label}</Text>
    </View>
    <Text style={type.heading}>{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "28%",
    gap: 2,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { ...type.caption, flexShrink: 1 },
});

export default FactTile;
