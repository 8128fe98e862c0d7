import Constants from "expo-constants";

const STACK_FRAME = /^\s*at .*(:\d+:\d+|\(native)\)?$/;

// A message can hold coordinates or a tile's address, and a property can hold a whole request.
const withoutNumbers = error => {
  const mask = text => text.replace(/\d+/g, "#");
  const copy = new Error(mask(String(error?.message ?? error)));
  const lines = String(error?.stack ?? "").split("\n");
  copy.stack = lines.map(line => (STACK_FRAME.test(line) ? line : mask(line))).join("\n");
  return copy;
};

let crashlytics = null;

const load = () => {
  const api = require("@react-native-firebase/crashlytics");
  const client = api.getCrashlytics();
  // Crashlytics has just put in its own handler for uncaught errors.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(withoutNumbers(error), isFatal));
  return { api, client };
};

// A build without Firebase files has no Crashlytics.
const withCrashlytics = async send => {
  if (!Constants.expoConfig?.extra?.firebase) return;
  try {
    await send((crashlytics ??= load()));
  } catch {
    // Reports are dropped silently: their failure must never disturb someone on a tour.
  }
};

/** Names the member, by id alone, in crash reports. */
export const identifyInCrashReports = userId =>
  withCrashlytics(({ api, client }) => api.setUserId(client, userId ?? ""));

/** Reports an error that the app has caught. */
export const reportCrash = error =>
  withCrashlytics(({ api, client }) => api.recordError(client, withoutNumbers(error)));
