import { distanceM } from "@alpine-tours/core/geo/distance.js";
import { isPassingFailure } from "@alpine-tours/core/planner/openPlanner.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text } from "react-native";
import { type } from "../../../styles/theme";
import { gradeName } from "../../../utils/describeTour";
import { formatLength } from "../../../utils/format";

const NOTICEABLE_MOVE_M = 100;

/** The plan's hardest ground, how much of it has no grade, and why it differs from what was asked for. */
const PlanRemarks = ({ state: { plan, anchors, legs, figures } }) => {
  const { t } = useTranslation("planner");
  const { hardest, ferrataM, ungradedM, straightM } = figures;

  const nameHardest = () => {
    const ferrata = hardest.grade ? t("grade.ferrata", { grade: hardest.grade }) : t("grade.ungradedFerrata");
    const grade = hardest.isFerrata ? ferrata : gradeName(hardest);
    if (hardest.lengthM === null) return t("grade.asSaved", { grade });
    return t("grade.hardest", { grade, length: formatLength(hardest.lengthM) });
  };
  const lengths = {
    ferrataInAll: hardest?.isFerrata && ferrataM <= hardest.lengthM ? 0 : ferrataM,
    ungradedM,
    straightM,
  };
  const ground = Object.entries(lengths).flatMap(([name, lengthM]) =>
    lengthM > 0 ? t(`grade.${name}`, { length: formatLength(lengthM) }) : []
  );
  const movedM = anchors.map((anchor, index) => distanceM(anchor, plan.waypoints[index].position));
  const moved = movedM.findLastIndex(lengthM => lengthM > NOTICEABLE_MOVE_M);
  const awaitsHeights = legs.some(leg => leg.mode === "straight" && isPassingFailure(leg.failure));

  return (
    <>
      {(hardest || ground.length > 0) && (
        <Text testID="planner-grade" style={type.subtitle}>
          {hardest && <Text style={styles.hardest}>{nameHardest()}</Text>}
          {[...(hardest ? [""] : []), ...ground].join(" · ")}
        </Text>
      )}
      {moved >= 0 && (
        <Text style={type.subtitle}>{t("moved", { number: moved + 1, length: formatLength(movedM[moved]) })}</Text>
      )}
      {awaitsHeights && <Text style={type.subtitle}>{t("heightsLater")}</Text>}
    </>
  );
};

const styles = StyleSheet.create({
  hardest: { ...type.label, fontWeight: "700" },
});

export default PlanRemarks;
