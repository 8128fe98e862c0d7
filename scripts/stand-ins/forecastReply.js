const DAY_S = 86_400;
const OFFSET_S = 3600;

/** Four days from today on, shaped like Open-Meteo's reply to the server's query. The last day has gaps. */
export const forecastReply = (elevation = 1500, now = Date.now()) => {
  const midnight = Math.floor((now / 1000 + OFFSET_S) / DAY_S) * DAY_S - OFFSET_S;
  const hours = Array.from({ length: 96 }, (_, hour) => hour);
  const daily = {
    time: ["unixtime", [0, 1, 2, 3].map(day => midnight + day * DAY_S)],
    weather_code: ["wmo code", [75, 2, 0, null]],
    temperature_2m_min: ["°C", [-11.6, -14, -6, -3]],
    temperature_2m_max: ["°C", [-0.3, -5, 2, 4]],
    wind_speed_10m_max: ["km/h", [38, 15, 6, null]],
    wind_gusts_10m_max: ["km/h", [82, 30, 14, null]],
    wind_direction_10m_dominant: ["°", [310, 350, 180, null]],
    precipitation_sum: ["mm", [24.5, 0.4, 0, null]],
    snowfall_sum: ["cm", [17.15, 0.28, 0, null]],
  };
  const column = index => Object.fromEntries(Object.entries(daily).map(([name, pair]) => [name, pair[index]]));
  return {
    elevation,
    utc_offset_seconds: OFFSET_S,
    daily_units: column(0),
    daily: column(1),
    hourly_units: { time: "unixtime", freezing_level_height: "m" },
    hourly: {
      time: hours.map(hour => midnight + hour * 3600),
      freezing_level_height: hours.map(hour => (hour < 75 ? 800 + 20 * hour : null)),
    },
  };
};
