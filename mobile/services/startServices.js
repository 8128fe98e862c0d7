import { restoreAccount } from "./account";
import { watchConnection } from "./connection";
import { watchMapInfo } from "./mapInfo";

/** Starts what runs beside the screens, and returns the function that stops it. */
export const startServices = () => {
  restoreAccount();
  const stops = [watchConnection(), watchMapInfo()];
  return () => stops.forEach(stop => stop());
};
