import i18n from "../locales";

/** What to tell the user about a failed call, in their language. */
export const describeError = error => i18n.t([`errors.${error?.code}`, "errors.other"]);
