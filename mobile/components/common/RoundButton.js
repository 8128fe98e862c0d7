import { StyleSheet } from "react-native";
import { colors, floating, sizes } from "../../styles/theme";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A round icon button that floats over the map, or lies `flat` on a page. `active` fills it. */
const RoundButton = ({
  icon,
  label,
  active = false,
  flat = false,
  color = colors.text,
  iconStyle,
  style,
  ...props
}) => (
  <Tappable
    aria-label={label}
    style={[styles.button, !flat && styles.raised, active && styles.active, style]}
    {...props}
  >
    <Icon name={icon} color={active ? colors.onAccent : color} style={iconStyle} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: sizes.roundButton / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  raised: { ...floating, backgroundColor: colors.surface },
  active: { backgroundColor: colors.accent },
});

export default RoundButton;
