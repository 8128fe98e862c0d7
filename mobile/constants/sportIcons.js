export const SPORT_ICONS = {
  ski_tour: "ski-cross-country",
  hike: "hiking",
  high_alpine: "image-filter-hdr",
  climbing: "carabiner",
  freeride: "ski",
  via_ferrata: "ladder",
  other: "map-marker-path",
};
