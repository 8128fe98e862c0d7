import { mapInfoSchema } from "@alpine-tours/core/tiles/schemas.js";
import http from "./http";

/** What the server's map covers: `{ version, regions, credits }`. */
export const getMapInfo = async () => mapInfoSchema.parse((await http.get("/map", { anonymous: true })).data);
