import { useTranslation } from "react-i18next";
import { floating } from "../../../styles/theme";
import { formatLength } from "../../../utils/format";
import Notice from "../../common/Notice";

const LOOKS = {
  off: { tone: "danger", icon: "map-marker-alert-outline" },
  far: { tone: "info", icon: "map-marker-distance" },
  inexact: { tone: "warning", icon: "crosshairs-question" },
  gapAhead: { tone: "warning" },
  inGap: { tone: "warning" },
  lineEnds: { tone: "warning" },
  arrived: { tone: "success", icon: "flag-checkered" },
};
// A screen reader speaks each change of the text. Rounding up keeps "off the route" above its 50 m.
const STEP_M = 10;

/** What `situationAt` found, if there is something to tell. */
const SituationNotice = ({ situation }) => {
  const { t } = useTranslation("navigate");
  const look = LOOKS[situation?.kind];
  if (!look) return null;

  const { kind, distanceM, direction } = situation;
  const text =
    distanceM === undefined
      ? undefined
      : t(`${kind}.text`, {
          distance: formatLength(STEP_M * Math.ceil(distanceM / STEP_M)),
          direction: direction && t(`directions.${direction}`),
        });
  return <Notice testID={`navigate-${kind}`} {...look} title={t(`${kind}.title`)} text={text} style={floating} />;
};

export default SituationNotice;
