import { connectionStore } from "../connection";
import { catalogueStore, refreshCatalogue, restoreCatalogue } from "./copy";
import { restoreKeptTours, updateKeptTours } from "./tourDetails";

/** Refreshes the catalogue, and then starts on the kept tours. What fails is tried again at the next occasion. */
export const catchUpWithCatalogue = async () => {
  await refreshCatalogue();
  if (!catalogueStore.getState().error) updateKeptTours().catch(() => {});
};

/** Opens the phone's copy and keeps it current, until the returned function is called. */
export const startCatalogue = () => {
  restoreKeptTours();
  restoreCatalogue();
  const whenOnline = ({ status }) => status === "online" && catchUpWithCatalogue();
  whenOnline(connectionStore.getState());
  return connectionStore.subscribe(whenOnline);
};
