import { bboxAround } from "@alpine-tours/core/geo/bbox.js";
import { linesOf } from "@alpine-tours/core/geo/distance.js";
import { styleForSport } from "@alpine-tours/core/offline/tourCoverage.js";
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../styles/theme";
import RoundButton from "../../common/RoundButton";
import { CREDIT_STRIP } from "../../common/topo-map/MapFooter";
import TopoMap from "../../common/TopoMap";
import LocateButton from "../../map-ui/elements/LocateButton";
import NorthButton from "../../map-ui/elements/NorthButton";
import ZoomPill from "../../map-ui/elements/ZoomPill";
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
        <View style={styles.column}>
          <NorthButton onPress={() => map.current.resetNorth()} />
          <RoundButton
            testID="navigate-whole-tour"
            icon="fit-to-screen-outline"
            label={t("detail.wholeTour")}
            onPress={showWholeTour}
          />
          <ZoomPill onZoom={steps => map.current.zoomBy(steps)} />
          <LocateButton map={map} isLocating={isFollowing && isMapReady && isFocused} onLocatingChange={follow} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  column: {
    position: "absolute",
    right: spacing.md,
    bottom: CREDIT_STRIP + spacing.xs,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});

export default CourseMap;
