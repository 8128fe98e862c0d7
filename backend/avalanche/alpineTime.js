const clock = new Intl.DateTimeFormat("sv-SE", { timeZone: "Europe/Vienna", dateStyle: "short", timeStyle: "medium" });

/** The date in the Eastern Alps at a time, as YYYY-MM-DD. */
export const alpineDay = time => clock.format(time).slice(0, 10);

/** The time at which clocks in the Eastern Alps show a daytime `hour` on a `day`. */
export const alpineHour = (day, hour) => {
  const asUtc = Date.parse(day) + hour * 3600_000;
  const offsetMs = Date.parse(`${clock.format(asUtc).replace(" ", "T")}Z`) - asUtc;
  return asUtc - offsetMs;
};
