// By WMO weather code.
const SKIES = [
  { name: "clear", icon: "weather-sunny", codes: [0, 1] },
  { name: "partlyCloudy", icon: "weather-partly-cloudy", codes: [2] },
  { name: "overcast", icon: "weather-cloudy", codes: [3] },
  { name: "fog", icon: "weather-fog", codes: [45, 48] },
  { name: "drizzle", icon: "weather-rainy", codes: [51, 53, 55] },
  { name: "rain", icon: "weather-rainy", codes: [61, 63, 80, 81] },
  { name: "heavyRain", icon: "weather-pouring", codes: [65, 82] },
  { name: "freezingRain", icon: "weather-snowy-rainy", codes: [56, 57, 66, 67] },
  { name: "snow", icon: "weather-snowy", codes: [71, 73, 77, 85] },
  { name: "heavySnow", icon: "weather-snowy-heavy", codes: [75, 86] },
  { name: "thunderstorm", icon: "weather-lightning", codes: [95, 96, 99] },
];

/** The `{ name, icon }` of a weather code; undefined for an unknown one. */
export const skyOf = code => SKIES.find(({ codes }) => codes.includes(code));
