import { StyleSheet, Text, View } from "react-native";
import { colors } from "../../../styles/theme";

const DIAMETER_BY_DIGITS = [30, 34, 38, 44, 48];

/** The number of tours that share a pin. */
const ClusterBadge = ({ count }) => {
  const diameter = DIAMETER_BY_DIGITS[String(count).length - 1] ?? DIAMETER_BY_DIGITS.at(-1);
  return (
    <View style={styles.centre}>
      <View style={[styles.disc, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  count: { fontSize: 13, fontWeight: "700", color: colors.onAccent },
});

export default ClusterBadge;
