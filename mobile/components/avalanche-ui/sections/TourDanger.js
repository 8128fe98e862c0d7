import { tourDanger, tourExposure } from "@alpine-tours/core/avalanche/tourDanger.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { useAvalanche } from "../../../hooks/useAvalanche";
import { type } from "../../../styles/theme";
import Notice from "../../common/Notice";
import DetailSection from "../../tour-detail-ui/elements/DetailSection";
import CopyNotices from "./CopyNotices";
import RegionBulletin from "./RegionBulletin";

/** The avalanche danger along the whole of a tour, the worst region first. Without its `detail`, that at its start. */
const TourDanger = ({ facts, detail }) => {
  const { t } = useTranslation("avalanche");
  const avalanche = useAvalanche();
  const { report, shapes, isRefreshing, now } = avalanche;
  const exposure = useMemo(() => tourExposure(detail ?? facts, shapes ?? []), [detail, facts, shapes]);
  const { regions, isComplete } = tourDanger(exposure, avalanche.regions);
  const isLoadingShapes = isRefreshing && report !== null && shapes === null;
  const hasCurrent = regions.some(({ validity, level }) => validity === "current" && level !== null);

  return (
    <DetailSection testID="tour-danger" title={t("tour.title")}>
      <CopyNotices avalanche={avalanche} />
      {isLoadingShapes && <Notice text={t("states.loading")} />}
      {report && !isLoadingShapes && regions.length === 0 && (
        <Notice testID="tour-danger-unknown" tone="warning" text={t("tour.noBulletin")} />
      )}
      {hasCurrent && !isComplete && <Notice testID="tour-danger-partial" tone="warning" text={t("tour.partial")} />}
      {regions.map(region => (
        <RegionBulletin key={region.regionId} region={region} now={now} />
      ))}
      {regions.length > 0 && <Text style={type.caption}>{t("tour.rule")}</Text>}
    </DetailSection>
  );
};

export default TourDanger;
