import { useTranslation } from "react-i18next";
import PanelCard from "../elements/PanelCard";
import TourChoices from "../elements/TourChoices";

/** The tours that share one pin at every zoom. */
const TourChoiceCard = ({ catalogue, indices, panel }) => {
  const { t } = useTranslation("map");
  return (
    <PanelCard testID="tour-choice-card" title={t("tours.startHere", { count: indices.length })} onClose={panel.close}>
      <TourChoices catalogue={catalogue} indices={indices} onPick={panel.goToTour} />
    </PanelCard>
  );
};

export default TourChoiceCard;
