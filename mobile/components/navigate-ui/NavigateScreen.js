import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsGuidanceReady } from "../../hooks/useGuidance";
import { useTour } from "../../hooks/useTour";
import { spacing } from "../../styles/theme";
import StateMessage from "../common/StateMessage";
import MissingDetail from "../tour-detail-ui/sections/MissingDetail";
import Guidance from "./sections/Guidance";

/** The map that follows a walker along the tour named by the route's `id`. */
const NavigateScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { id } = route.params;
  const tour = useTour(id);
  const isReady = useIsGuidanceReady();
  const title = tour.facts?.title ?? t("screens.Navigate");

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!isReady || tour.state === "loading") return <StateMessage state="loading" />;
  if (tour.detail) return <Guidance key={id} tour={tour.detail} onEnd={navigation.goBack} />;
  return (
    <View style={styles.missing}>
      <MissingDetail {...tour} />
    </View>
  );
};

const styles = StyleSheet.create({
  missing: { padding: spacing.lg },
});

export default NavigateScreen;
