import { shapesAt } from "@alpine-tours/core/avalanche/shapes.js";
import { avalancheStore } from "./store";

/** The avalanche region `{ regionId, country }` at a position, from the kept copy; null if none is known there. */
export const regionAt = (lon, lat) => {
  const [shape] = shapesAt(avalancheStore.getState().shapes?.items ?? [], lon, lat);
  return shape ? { regionId: shape.regionId, country: shape.country } : null;
};
