import { restoreAccount } from "./account";
import { startCatalogue } from "./catalogue/start";
import { watchConnection } from "./connection";
import { startFavourites } from "./favourites/favourites";
import { watchMapInfo } from "./mapInfo";
import { startOfflineAreas } from "./offline/start";

/** Starts what runs beside the screens, and returns the function that stops it. */
export const startServices = () => {
  restoreAccount();
  const stops = [watchConnection(), startCatalogue(), startFavourites(), watchMapInfo(), startOfflineAreas()];
  return () => stops.forEach(stop => stop());
};
