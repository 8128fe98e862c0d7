import { StyleSheet, Text, View } from "react-native";
import { colors, floating, radii, sizes, spacing, type } from "../../styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A pill with an icon and a label, filled while `selected`. It is a checkbox unless `role` says otherwise. */
const Chip = ({ icon, label, selected = false, role = "checkbox", ...props }) => (
  <Tappable
    role={role}
    aria-label={label}
    aria-checked={role === "button" ? undefined : selected}
    style={styles.target}
    {...props}
  >
    <View style={[styles.pill, selected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={sizes.smallIcon} color={selected ? colors.onAccent : colors.accent} />}
      <Text style={[type.label, selected && styles.selectedLabel]}>{label}</Text>
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: "center" },
  pill: {
    ...floating,
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.accent },
  selectedLabel: { color: colors.onAccent },
});

export default Chip;
