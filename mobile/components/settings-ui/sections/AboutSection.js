import { useTranslation } from "react-i18next";
import { useConnection } from "../../../hooks/useConnection";
import { useMapInfo } from "../../../hooks/useMapInfo";
import InfoRow from "../elements/InfoRow";
import SettingGroup from "../elements/SettingGroup";

/** Where the data comes from, and which server the app talks to. */
const AboutSection = () => {
  const { t } = useTranslation("settings");
  const { status, serverUrl } = useConnection();
  const mapCredits = useMapInfo()?.credits.join("\n");
  return (
    <SettingGroup title={t("about.title")}>
      <InfoRow icon="map-outline" title={t("about.map")} text={mapCredits ?? t("about.mapUnknown")} />
      <InfoRow icon="landslide-outline" title={t("about.avalanche")} text={t("about.avalancheCredit")} />
      <InfoRow icon="weather-partly-cloudy" title={t("about.weather")} text={t("about.weatherCredit")} />
      <InfoRow
        icon={status === "offline" ? "cloud-off-outline" : "cloud-outline"}
        title={`${t("about.server")}: ${t(`connection.${status}`)}`}
        text={serverUrl}
      />
    </SettingGroup>
  );
};

export default AboutSection;
