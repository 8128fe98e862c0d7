import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { colors, floating, radii, type } from "../../../styles/theme";
import { formatNumber } from "../../../utils/format";
import RoundButton from "../../common/RoundButton";

/** Names the selected point and steps to its neighbours, which mostly lie too close for a handle of their own. */
const PointBar = ({ editing: { points, selected, select } }) => {
  const { t } = useTranslation("planner");
  const stepButton = (name, icon, index) => (
    <RoundButton
      flat
      testID={`track-${name}`}
      icon={icon}
      label={t(`track.${name}`)}
      disabled={!points[index]}
      onPress={() => select(index)}
    />
  );
  return (
    <View style={styles.bar}>
      {stepButton("previous", "chevron-left", selected - 1)}
      <Text testID="track-selected" aria-live="polite" style={styles.name}>
        {t("track.point", { number: formatNumber(selected + 1), total: formatNumber(points.length) })}
      </Text>
      {stepButton("next", "chevron-right", selected + 1)}
      <RoundButton flat icon="close" label={t("track.deselect")} onPress={() => select(null)} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    ...floating,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { ...type.label, flex: 1, textAlign: "center" },
});

export default PointBar;
