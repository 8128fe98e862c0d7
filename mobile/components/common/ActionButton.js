import { ActivityIndicator, StyleSheet, Text } from "react-native";
import { colors, radii, sizes, spacing, type } from "../../styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

const VARIANTS = {
  filled: { color: colors.onAccent, backgroundColor: colors.accent, borderColor: colors.accent },
  outline: { color: colors.accent, backgroundColor: colors.surface, borderColor: colors.accent },
  plain: { color: colors.accent, backgroundColor: colors.transparent, borderColor: colors.transparent },
  danger: { color: colors.onAccent, backgroundColor: colors.danger, borderColor: colors.danger },
};

/** A button with a text. `variant` is filled, outline, plain or danger; while `busy` it spins and takes no press. */
const ActionButton = ({ label, icon, variant = "filled", busy = false, disabled = false, style, ...props }) => {
  const { color, ...ground } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, ground, style]}
      {...props}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1.5,
  },
  label: { ...type.heading, flexShrink: 1, textAlign: "center" },
});

export default ActionButton;
