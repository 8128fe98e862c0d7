import { StyleSheet, View } from "react-native";
import { spacing } from "../../../styles/theme";
import TourRow from "../../tour-list-ui/elements/TourRow";
import SyncBadge from "./SyncBadge";

// In line with the title, past the sport's icon.
const BADGE_INSET = 52;

/** A tour list's row, with its sync badge and `children` below it. */
const BadgedTour = ({ badge, visibility, children, ...row }) => (
  <>
    <TourRow {...row} style={styles.tour} />
    <View style={styles.below}>
      <SyncBadge badge={badge} visibility={visibility} style={styles.badge} />
      {children}
    </View>
  </>
);

const styles = StyleSheet.create({
  tour: { paddingTop: spacing.md, paddingBottom: spacing.xs, borderBottomWidth: 0 },
  below: { gap: spacing.sm, paddingBottom: spacing.md },
  badge: { marginLeft: BADGE_INSET },
});

export default BadgedTour;
