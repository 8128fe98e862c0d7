import { avalancheSchema, regionShapesSchema } from "@alpine-tours/core/avalanche/schemas.js";
import http from "./http";

// The outlines of all nine services are a few hundred kilobytes.
const SHAPES_TIMEOUT_MS = 90_000;

/** The bulletins of all regions. */
export const getAvalanche = async () => avalancheSchema.parse((await http.get("/avalanche", { anonymous: true })).data);

/** The outlines of the regions: `{ version, items }`. */
export const getRegionShapes = async () =>
  regionShapesSchema.parse(
    (await http.get("/avalanche/regions", { anonymous: true, timeout: SHAPES_TIMEOUT_MS })).data
  );
