import { useMemo } from "react";
import { useStore } from "zustand";
import { catalogueStore } from "../services/catalogue/copy";
import { catchUpWithCatalogue } from "../services/catalogue/start";

/** The state of `catalogueStore`, whose `catalogue` is what core's `openCatalogue` gives, and `refresh()`. */
export const useCatalogue = () => ({ ...useStore(catalogueStore), refresh: catchUpWithCatalogue });

/** One tour's row in the phone's copy, or null. */
export const useCatalogueRow = id => {
  const catalogue = useStore(catalogueStore, state => state.catalogue);
  return useMemo(() => {
    const index = catalogue?.indexOf(id) ?? -1;
    return index < 0 ? null : catalogue.row(index);
  }, [catalogue, id]);
};
