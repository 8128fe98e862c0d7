import { StyleSheet, View } from "react-native";
import { spacing } from "../../../styles/theme";
import TourCaveats from "./TourCaveats";
import TourFacts from "./TourFacts";
import TourHeading from "./TourHeading";

/** A tour at a glance, from its catalogue row alone. */
const TourSummary = ({ tour }) => (
  <View style={styles.summary}>
    <TourHeading tour={tour} />
    <TourFacts tour={tour} />
    <TourCaveats tour={tour} warningsOnly />
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});

export default TourSummary;
