import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing, type } from "../../styles/theme";

/** The heading of a tab, clear of the status bar. `children` sit at its right. */
const ScreenTitle = ({ title, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.row, { marginTop: top + spacing.sm }]}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { ...type.screenTitle, flex: 1 },
});

export default ScreenTitle;
