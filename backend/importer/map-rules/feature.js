const MAX_NAME_LENGTH = 80;
const LOCAL_LANGUAGES = ["de", "it", "lld", "rm", "sl", "fur"];

/** A map feature's rule. Props that say nothing are left out, so that equal features share them. */
export const feature = (kind, minZoom, given) => {
  const props = {};
  for (const key in given) if (given[key] != null && given[key] !== false) props[key] = given[key];
  return { kind, minZoom, props };
};

/** Whether a yes/no tag such as `bridge` or `tunnel` is set. */
export const isSet = value => value !== undefined && value !== "no";

const tidy = text => text.normalize("NFC").replace(/\s+/g, " ").trim().slice(0, MAX_NAME_LENGTH);

/**
 * The text on the map: `name`, and `otherNames` where the place is bilingual. Bilingual places carry all their names
 * in `name` ("Bozen - Bolzano"); a translation that `name` does not hold is an exonym and stays off the map.
 */
export const namesOf = tags => {
  const local = [...new Set(LOCAL_LANGUAGES.map(language => tidy(tags[`name:${language}`] ?? "")).filter(Boolean))];
  const name = tidy(tags.name ?? "");
  const parts = name ? name.split(/ [-–/] |\s*[/;]\s*/) : local.slice(0, 2);
  const isBilingual = parts.length > 1 && parts.filter(part => local.includes(part)).length > 1;
  return isBilingual ? { name: parts[0], otherNames: parts.slice(1, 3) } : { name: name || local[0] };
};
