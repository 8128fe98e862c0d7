import { useEffect, useMemo } from "react";

const NO_TOURS = new Uint32Array(0);
const PREPARE_SEARCH_AFTER_MS = 500;

const limitedTo = (selection, catalogue, ids) => {
  const indices = new Set([...ids].map(catalogue.indexOf));
  return selection.filter(index => indices.has(index));
};

/**
 * The catalogue's indices that match, in order, with their `letters` when sorted by name.
 * `favourites` and `downloads` are Sets of ids to keep to, or null; without an `origin`, distance gives way to name.
 */
export const useTourSelection = (
  catalogue,
  { q, sports, minQuality, sort: wantedSort, origin, favourites, downloads }
) => {
  useEffect(() => {
    const timer = setTimeout(() => catalogue?.prepareSearch(), PREPARE_SEARCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [catalogue]);

  const from = wantedSort === "distance" ? origin : null;
  const sort = wantedSort === "distance" && !from ? "name" : wantedSort;
  return useMemo(() => {
    if (!catalogue) return { selection: NO_TOURS, letters: [] };
    const selection = [favourites, downloads]
      .filter(Boolean)
      .reduce(
        (rest, ids) => limitedTo(rest, catalogue, ids),
        catalogue.select({ q, sports, minQuality, sort, ...from })
      );
    return { selection, letters: sort === "name" ? catalogue.letters(selection) : [] };
  }, [catalogue, q, sports, minQuality, sort, from, favourites, downloads]);
};
