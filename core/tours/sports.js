export const SPORTS = ["ski_tour", "hike", "high_alpine", "climbing", "freeride", "via_ferrata", "other"];

/** Whether a sport needs the winter map, in any month. */
export const isWinterSport = sport => sport === "ski_tour" || sport === "freeride";
