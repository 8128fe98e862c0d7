import { SPORTS } from "@alpine-tours/core/tours/sports.js";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SPORT_ICONS } from "../../constants/sportIcons";
import { spacing } from "../../styles/theme";
import Chip from "./Chip";

/** A scrolling row of the sports, of which any number can be `selected`. Test ids are `<testID>-<sport>`. */
const SportChips = ({ selected, onChange, testID = "sport" }) => {
  const { t } = useTranslation();
  const toggle = sport =>
    onChange(selected.includes(sport) ? selected.filter(other => other !== sport) : [...selected, sport]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {SPORTS.map(sport => (
        <Chip
          key={sport}
          testID={`${testID}-${sport}`}
          icon={SPORT_ICONS[sport]}
          label={t(`sports.${sport}`)}
          selected={selected.includes(sport)}
          onPress={() => toggle(sport)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
});

export default SportChips;
