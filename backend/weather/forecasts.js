import { LRUCache } from "lru-cache";
import { fetchJson } from "../fetchJson.js";
import { FORECAST_FIELDS, parseForecast } from "./parseForecast.js";

const FORECAST_DAYS = 4;
const FRESH_MS = 30 * 60_000;
const USABLE_MS = 6 * 3600_000;
const PAUSE_MS = 60_000;
const TIMEOUT_MS = 6000;
const CACHED_PLACES = 5000;
// Half of what Open-Meteo's public server allows.
const CALLS_PER_MINUTE = 300;

const forecastUrl = (weatherUrl, place) => {
  const url = new URL(weatherUrl);
  if (!/\/v1\/\w/.test(url.pathname)) url.pathname = url.pathname.replace(/(\/v1)?\/*$/, "/v1/forecast");
  const query = { ...place, ...FORECAST_FIELDS, forecast_days: FORECAST_DAYS };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
};

/**
 * `forecastAt({ lat, lon, altM })` resolves to a forecast from the server at `weatherUrl`, or to null without an
 * answer. Places are rounded to about a kilometre: neighbours share a call, and the source learns no exact spot.
 */
export const createForecasts = ({ weatherUrl, log, signal }) => {
  const places = new LRUCache({ max: CACHED_PLACES });
  let minute = { endsAt: 0, callsLeft: 0 };

  const ask = async (place, entry) => {
    if (Date.now() >= minute.endsAt) minute = { endsAt: Date.now() + PAUSE_MS, callsLeft: CALLS_PER_MINUTE };
    if (minute.callsLeft-- <= 0) return;
    try {
      const reply = await fetchJson(forecastUrl(weatherUrl, place), { timeoutMs: TIMEOUT_MS, signal });
      entry.forecast = { ...parseForecast(reply), fetchedAt: new Date(Date.now()).toISOString() };
    } catch (error) {
      if (error.status === 429) minute = { endsAt: Date.now() + PAUSE_MS, callsLeft: 0 };
      // Other messages may quote the address, which tells where someone means to go.
      const reason = error.name === "Error" ? error.message : (error.cause?.code ?? error.name);
      if (!signal.aborted) log.warn(`WEATHER_URL gave no forecast: ${reason}`);
    }
  };

  return async ({ lat, lon, altM }) => {
    const place = {
      latitude: lat.toFixed(2),
      longitude: lon.toFixed(2),
      ...(altM !== null && { elevation: Math.round(altM / 10) * 10 }),
    };
    const key = Object.values(place).join();
    if (!places.has(key)) places.set(key, {});
    const entry = places.get(key);
    const isYounger = ageMs => Date.now() - Date.parse(entry.forecast?.fetchedAt) < ageMs;
    if (!isYounger(FRESH_MS)) await (entry.asking ??= ask(place, entry).finally(() => (entry.asking = null)));
    return isYounger(USABLE_MS) ? entry.forecast : null;
  };
};
