import { isOnMap, nearestRegion } from "@alpine-tours/core/map-view/regionsInView.js";
import { useTranslation } from "react-i18next";
import { floating } from "../../../styles/theme";
import Notice from "../Notice";

/** Says so when the middle of the view lies beyond the server's regions, where nothing can be downloaded either. */
const NoMapNotice = ({ regions, view, onShow, children }) => {
  const { t } = useTranslation("map");
  if (!regions || isOnMap(regions, view.center)) return children;
  const nearest = nearestRegion(regions, view.center);
  const action = nearest &&
    onShow && { label: t("noMap.action"), testID: "no-map-back", onPress: () => onShow({ within: nearest.bbox }) };
  return (
    <Notice
      testID="no-map"
      icon="map-marker-off-outline"
      text={t(nearest ? "noMap.text" : "noMap.noRegion")}
      action={action}
      style={floating}
    />
  );
};

export default NoMapNotice;
