import { StyleSheet, Text, View } from "react-native";
import { colors, sizes, spacing, type } from "../../../styles/theme";
import Icon from "../../common/Icon";

/** An icon in a tinted disc, beside a title and a grey line. */
const InfoRow = ({ icon, title, text }) => (
  <View style={styles.row}>
    <View style={styles.disc}>
      <Icon name={icon} color={colors.accent} />
    </View>
    <View style={styles.texts}>
      <Text style={type.heading}>{title}</Text>
      <Text style={type.subtitle}>{text}</Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  disc: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2 },
});

export default InfoRow;
