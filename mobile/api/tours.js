import { tourDetailSchema, tourDetailsSchema } from "@alpine-tours/core/tours/schemas.js";
import http from "./http";

const DETAILS_TIMEOUT_MS = 60_000;

/** One tour, with its line, profile and stages. */
export const getTour = async (id, signal) =>
  tourDetailSchema.parse((await http.get(`/tours/${encodeURIComponent(id)}`, { signal })).data);

/** Several tours in full. Those that no longer exist are left out. */
export const postTourDetails = async ids =>
  tourDetailsSchema.parse((await http.post("/tours/details", { ids }, { timeout: DETAILS_TIMEOUT_MS })).data).items;
