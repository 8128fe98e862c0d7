import { useTranslation } from "react-i18next";
import { useCatalogueRow } from "../../../hooks/useCatalogue";
import ActionButton from "../../common/ActionButton";

/** Leads from a stage to the tour that it belongs to. */
const ParentLink = ({ tour, onOpen }) => {
  const { t } = useTranslation("tours");
  const parent = useCatalogueRow(tour.parentTourId);
  if (!parent) return null;
  return (
    <ActionButton
      testID="parent-tour"
      role="link"
      variant="outline"
      icon="map-marker-path"
      label={t("detail.partOf", { number: tour.stageIndex + 1, title: parent.title })}
      onPress={() => onOpen(parent.id)}
    />
  );
};

export default ParentLink;
