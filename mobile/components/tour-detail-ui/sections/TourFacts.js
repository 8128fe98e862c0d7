import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../../styles/theme";
import { fullGradeName } from "../../../utils/describeTour";
import { formatDuration, formatHeight, formatLength } from "../../../utils/format";
import FactTile from "../../common/FactTile";

// Narrower than this, at normal text size, a tile breaks "Schwierigkeit".
const MIN_TILE_WIDTH = 100;

/** A tour's figures as tiles. */
const TourFacts = ({ tour }) => {
  const { t } = useTranslation("tours");
  const tile = { minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const known = (value, format) => (value === null ? t("unknown") : format(value));
  const facts = [
    ["length", "arrow-left-right", formatLength(tour.lengthM)],
    ["duration", "clock-outline", known(tour.durationMin, formatDuration)],
    ["difficulty", "signal-cellular-2", fullGradeName(tour)],
    ["ascent", "arrow-top-right", known(tour.ascentM, formatHeight)],
    ["descent", "arrow-bottom-right", known(tour.descentM, formatHeight)],
    ["highest", "summit", known(tour.maxAltM, formatHeight)],
  ];
  return (
    <View style={styles.tiles}>
      {facts.map(([name, icon, value]) => (
        <FactTile
          key={name}
          testID={`fact-${name}`}
          icon={icon}
          label={t(`facts.${name}`)}
          value={value}
          style={tile}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});

export default TourFacts;
