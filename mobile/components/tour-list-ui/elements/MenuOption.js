import { StyleSheet, Text, View } from "react-native";
import { colors, sizes, spacing, type } from "../../../styles/theme";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

/** One choice of a menu, with an optional `detail` line. `children` sit at its right. */
const MenuOption = ({ label, detail, selected, children, ...props }) => (
  <Tappable
    role="radio"
    aria-checked={selected}
    aria-label={detail ? `${label}. ${detail}` : label}
    style={styles.option}
    {...props}
  >
    <Icon name={selected ? "radiobox-marked" : "radiobox-blank"} color={selected ? colors.accent : colors.textMuted} />
    <View style={styles.texts}>
      <Text style={selected ? type.heading : type.body}>{label}</Text>
      {detail && <Text style={type.subtitle}>{detail}</Text>}
    </View>
    {children}
  </Tappable>
);

const styles = StyleSheet.create({
  option: { minHeight: sizes.target, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
  texts: { flex: 1 },
});

export default MenuOption;
