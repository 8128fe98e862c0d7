import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useConnection } from "../../../hooks/useConnection";
import { type } from "../../../styles/theme";
import { formatNumber } from "../../../utils/format";

/** "145 tours", or "12 of 145" while filtering. */
const TourCount = ({ count, total }) => {
  const { t } = useTranslation("tours");
  const isOffline = useConnection().status === "offline";
  const text = t(count === total ? "count" : "countOf", {
    count,
    shown: formatNumber(count),
    total: formatNumber(total),
  });
  return (
    <Text testID="tour-count" aria-live="polite" style={type.subtitle}>
      {isOffline ? `${t("offlineCopy")} · ${text}` : text}
    </Text>
  );
};

export default TourCount;
