import { restoreAccount } from "./account";
import { startCatalogue } from "./catalogue/start";
import { watchConnection } from "./connection";
import { startFavourites } from "./favourites/favourites";
import { watchMapInfo } from "./mapInfo";
import { startOfflineAreas } from "./offline/start";
import { startSync } from "./sync/sync";

/** Starts what runs beside the screens, and returns the function that stops it. */
export const startServices = () => {
  restoreAccount();
  const stops = [
    watchConnection(),
    startCatalogue(),
    startFavourites(),
    startSync(),
    watchMapInfo(),
    startOfflineAreas(),
  ];
  return () => stops.forEach(stop => stop());
};
