import { StyleSheet, Text } from "react-native";
import { colors, sizes, spacing, type } from "../../../styles/theme";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

/** A flat button that shows a menu's choice as `text`, and opens the menu. */
const MenuTrigger = ({ icon, text, label, ...props }) => (
  <Tappable aria-label={label} style={styles.button} {...props}>
    <Icon name={icon} size={20} color={colors.accent} />
    <Text numberOfLines={1} style={styles.text}>
      {text}
    </Text>
    <Icon name="menu-down" size={20} color={colors.textMuted} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: sizes.target, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  text: { ...type.label, flexShrink: 1, marginLeft: spacing.xs },
});

export default MenuTrigger;
