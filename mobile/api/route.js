import { routeSchema } from "@alpine-tours/core/routing/schemas.js";
import http from "./http";

/** The route along trails through `waypoints` (`{ lat, lon }`), as `routeSchema` describes it. */
export const getRoute = async (waypoints, sport) =>
  routeSchema.parse((await http.post("/route", { waypoints, sport }, { anonymous: true })).data);
