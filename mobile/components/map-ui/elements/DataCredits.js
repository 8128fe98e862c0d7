import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { useMapInfo } from "../../../hooks/useMapInfo";
import { spacing, type } from "../../../styles/theme";

/** Every source of the map's data, in full. */
const DataCredits = () => {
  const { t } = useTranslation("map");
  const credits = useMapInfo()?.credits ?? [];
  if (credits.length === 0) return null;
  return (
    <View testID="data-credits" style={styles.credits}>
      <Text role="heading" aria-level={2} style={type.label}>
        {t("credits")}
      </Text>
      {credits.map(credit => (
        <Text key={credit} selectable style={type.caption}>
          {credit}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  credits: { gap: spacing.xs },
});

export default DataCredits;
