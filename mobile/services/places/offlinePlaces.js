import { indexPlaces, searchEntry, searchPlaces } from "@alpine-tours/core/places/search.js";
import { createStore } from "zustand/vanilla";
import { getPlacesIn } from "../../api/places";
import { letScreenDraw, list, readText, remove, writeAtomically } from "../../platform/files";

const FOLDER = "places";
const FORMAT_VERSION = 1;

/** `revision` changes whenever the places on the phone do. */
export const keptPlacesStore = createStore(() => ({ revision: 0 }));

const downloads = new Map();
let index = null;

const fileOf = areaId => `${FOLDER}/${encodeURIComponent(areaId)}.json`;

// A damaged file counts as absent: it hides no other area's places, and the next download replaces it.
const readKept = async file => {
  const text = await readText(file);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

const announceChange = () => {
  index = null;
  keptPlacesStore.setState(({ revision }) => ({ revision: revision + 1 }));
};

/** Downloads the names in an area's `bbox` and keeps them under its `id`. If that fails, the earlier ones stay. */
export const keepPlacesFor = async ({ id, bbox }) => {
  const download = {};
  downloads.set(id, download);
  if ((await readKept(fileOf(id)))?.version > FORMAT_VERSION) {
    throw new Error("This area's place names were stored by a newer version of the app.");
  }
  const places = [];
  let cursor = null;
  do {
    const page = await getPlacesIn(bbox, cursor);
    // The area was deleted, or asked for again, meanwhile.
    if (downloads.get(id) !== download) return;
    places.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  await writeAtomically(fileOf(id), JSON.stringify({ version: FORMAT_VERSION, places }));
  announceChange();
};

/** Forgets an area's names. Those that another area also holds stay. */
export const dropPlacesFor = async areaId => {
  downloads.delete(areaId);
  await remove(fileOf(areaId));
  announceChange();
};

const readIndex = async () => {
  const byId = new Map();
  for (const name of await list(FOLDER)) {
    const kept = await readKept(`${FOLDER}/${name}`);
    if (kept?.version !== FORMAT_VERSION) continue;
    for (const [row, place] of kept.places.entries()) {
      if (!byId.has(place.id)) byId.set(place.id, searchEntry(place));
      if (row % 100 === 0) await letScreenDraw();
    }
  }
  return indexPlaces([...byId.values()]);
};

/** The best matches among the places of all offline areas, ranked as the server ranks them. */
export const searchKeptPlaces = async (text, near) => {
  index ??= readIndex().catch(error => {
    index = null;
    throw error;
  });
  return searchPlaces(await index, text, { near });
};
