import { restoreAccount } from "./account";
import { watchConnection } from "./connection";

/** Starts what runs beside the screens, and returns the function that stops it. */
export const startServices = () => {
  restoreAccount();
  const stops = [watchConnection()];
  return () => stops.forEach(stop => stop());
};
