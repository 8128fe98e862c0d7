import { rateQuality } from "#core/tours/quality.js";
import { storedShape } from "../../tours/storedShape.js";
import { allNames } from "../osm/tags.js";
import { draftNamedWays, draftRelation, mainMembers } from "./drafts.js";
import { gradeRoute } from "./grading.js";
import { createNearFinder, namesOf, placeAt } from "./places.js";
import { relationSport } from "./select.js";
import { draftStageTours } from "./stages.js";
import { survey } from "./survey.js";
import { titleOf } from "./titles.js";

const WELL_KNOWN_NETWORKS = ["rwn", "nwn", "iwn"];
const WRITTEN_ABOUT_KEYS = ["wikidata", "wikipedia", "website", "url"];
// The corner of a hiking route that pokes into the region is no tour.
const MIN_CUT_HIKE_M = 500;

const finishTour = (draft, region) => {
  const { id, tags, isPartial, stages = [], parentTourId = null, stageIndex = null } = draft;
  const title = titleOf(draft, region);
  if (title === null) return null;
  const { figures, lines, profile, passed, hasBranches, roadM, crossesGlacier } = survey(draft, region);
  const isScrap = draft.sport === "hike" && draft.isCut && figures.lengthM < MIN_CUT_HIKE_M;
  if (isScrap && parentTourId === null) return null;

  const start = placeAt(lines[0][0], region.placesNear);
  const quality = rateQuality({
    ...figures,
    isPartial,
    placeKinds: passed.map(place => place.kind),
    roadShare: roadM / figures.lengthM,
    isWellKnown: WELL_KNOWN_NETWORKS.includes(tags.network) || WRITTEN_ABOUT_KEYS.some(key => tags[key]),
  });
  const ownNames = [...allNames(tags), tags.from, tags.to].filter(Boolean);
  return {
    id,
    title,
    ...gradeRoute(draft, crossesGlacier),
    quality,
    ...figures,
    placeName: start?.name ?? null,
    isPartial,
    hasBranches,
    parentTourId,
    stageIndex,
    stageIds: stages.map(stage => stage.id),
    description: (tags.description ?? tags["description:de"] ?? tags["description:it"])?.trim() || null,
    searchNames: namesOf([start, ...passed], ownNames).filter(name => name !== title && name !== start?.name),
    ...storedShape(lines, profile),
  };
};

/**
 * The tours in a region's OpenStreetMap data, one at a time, as `saveCatalogueTours` takes them.
 * A tour's id is "r" and its relation's id, or "w" and its oldest way's.
 */
export function* buildTours({ nodes, ...source }) {
  const signposts = nodes.map(({ tags, lon, lat }) => ({ name: tags.name, names: [tags.name], lon, lat }));
  const region = { ...source, signpostsNear: createNearFinder(signposts) };
  const relations = [...region.relations.values()]
    .filter(({ tags }) => relationSport(tags))
    .sort((a, b) => a.id - b.id);
  const staged = draftStageTours(relations, region);
  const routedWays = new Set();

  for (const relation of relations) {
    const draft = staged.has(relation.id) ? staged.get(relation.id) : draftRelation(relation, region);
    const tour = draft && finishTour(draft, region);
    if (!tour) continue;
    for (const { ref } of mainMembers(relation, "way")) routedWays.add(`${draft.sport} ${ref}`);
    yield tour;
  }
  for (const draft of draftNamedWays(region, routedWays)) {
    const tour = finishTour(draft, region);
    if (tour) yield tour;
  }
}
