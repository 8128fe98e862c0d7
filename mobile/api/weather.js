import { weatherSchema } from "@alpine-tours/core/weather/schemas.js";
import http from "./http";

/** The forecast for `{ lat, lon, altM? }`. Without a height, the server takes the terrain's. */
export const getWeather = async (place, signal) =>
  weatherSchema.parse((await http.get("/weather", { params: place, anonymous: true, signal })).data);
