import { TOUR_SORTS } from "@alpine-tours/core/tours/schemas.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Dialog from "../../common/Dialog";
import Notice from "../../common/Notice";
import MenuOption from "../elements/MenuOption";

/** The choice of order. Without a position, distance is disabled and a hint says how to get it. `location` is `useOrigin`'s. */
const SortMenu = ({ sort, location: { origin, status, request, openSettings }, onChoose, onClose }) => {
  const { t } = useTranslation("tours");
  const remedies = {
    unasked: { label: t("location.allow"), testID: "allow-location", onPress: request },
    denied: openSettings && { label: t("location.settings"), onPress: () => openSettings() },
  };
  return (
    <Dialog testID="sort-menu" title={t("sort.title")} onClose={onClose}>
      <View role="radiogroup" aria-label={t("sort.title")}>
        {TOUR_SORTS.map(option => (
          <MenuOption
            key={option}
            testID={`sort-${option}`}
            label={t(`sort.by.${option}`)}
            detail={t(`sort.order.${option}`)}
            selected={option === sort}
            disabled={option === "distance" && !origin}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
      {!origin && (
        <Notice
          testID="distance-hint"
          icon="map-marker-off-outline"
          text={t([`location.${status}`, "location.searching"])}
          action={remedies[status]}
        />
      )}
    </Dialog>
  );
};

export default SortMenu;
