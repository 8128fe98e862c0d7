const SERVICES = [
  ["AT-02", "AT", "LWD Kärnten"],
  ["AT-03", "AT", "LWD Niederösterreich"],
  ["AT-04", "AT", "LWD Oberösterreich"],
  ["AT-05", "AT", "LWD Salzburg"],
  ["AT-06", "AT", "LWD Steiermark"],
  ["AT-07", "AT", "LWD Tirol"],
  ["AT-08", "AT", "LWD Vorarlberg"],
  ["DE-BY", "DE_BY", "LWD Bayern"],
  ["IT-32-BZ", "IT_BZ", "AINEVA Provinz Bozen / Provincia Bolzano"],
].map(([id, country, name]) => ({ id, country, name }));

/** The warning service `{ id, country, name }` of a region; null outside Austria, Bavaria and South Tyrol. */
export const serviceOf = regionId => SERVICES.find(({ id }) => `${regionId}-`.startsWith(`${id}-`)) ?? null;
