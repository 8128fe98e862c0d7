import { bboxAround } from "@alpine-tours/core/geo/bbox.js";
import { linesOf } from "@alpine-tours/core/geo/distance.js";
import { styleForSport } from "@alpine-tours/core/offline/tourCoverage.js";
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import RoundButton from "../../common/RoundButton";
import TopoMap from "../../common/TopoMap";
import MapControls from "../../map-ui/sections/MapControls";
import PositionNotice from "../../map-ui/sections/PositionNotice";
import SituationNotice from "../elements/SituationNotice";
import { useCourseShapes } from "../useCourseShapes";

// Keeps the line clear of a notice, the buttons and the scale bar.
const CLEARANCE = { top: 110, right: 72, bottom: 56, left: 28 };

/** Follows the position by itself while the tour is near, until the user moves the map. */
const CourseMap = ({ tour, course, alongM, situation }) => {
  const { t } = useTranslation("tours");
  const map = useRef(null);
  const isFocused = useIsFocused();
  const [isMapReady, setMapReady] = useState(false);
  const [wantsFollowing, setWantsFollowing] = useState(null);
  const [isNoticeDismissed, setNoticeDismissed] = useState(false);
  const wholeTour = useMemo(() => ({ bbox: bboxAround(linesOf(tour.geometry).flat()), padding: CLEARANCE }), [tour]);
  const shapes = useCourseShapes(tour, course, alongM);
  const isFollowing = wantsFollowing ?? (situation !== null && situation.kind !== "far");

  const follow = isWanted => {
    setWantsFollowing(isWanted);
    setNoticeDismissed(false);
  };
  const showWholeTour = () => {
    setWantsFollowing(false);
    map.current.show(wholeTour);
  };

  return (
    <TopoMap
      ref={map}
      testID="navigate-map"
      mapStyle={styleForSport(tour.sport)}
      initialView={wholeTour}
      rotatable
      showsPosition={isFocused}
      route={tour.geometry}
      {...shapes}
      notices={
        <>
          <PositionNotice isLocating={!isNoticeDismissed} onDismiss={() => setNoticeDismissed(true)} />
          <SituationNotice situation={situation} />
        </>
      }
      onViewChange={() => setMapReady(true)}
      onGesture={() => setWantsFollowing(false)}
      buttons={
        <MapControls map={map} isLocating={isFollowing && isMapReady && isFocused} onLocatingChange={follow}>
          <RoundButton
            testID="navigate-whole-tour"
            icon="fit-to-screen-outline"
            label={t("detail.wholeTour")}
            onPress={showWholeTour}
          />
        </MapControls>
      }
    />
  );
};

export default CourseMap;
