import Constants from "expo-constants";

/** Names the member, by id alone, in crash reports. A build without Firebase files has no Crashlytics. */
export const identifyInCrashReports = async userId => {
  if (!Constants.expoConfig?.extra?.firebase) return;
  try {
    const { getCrashlytics, setUserId } = await import("@react-native-firebase/crashlytics");
    await setUserId(getCrashlytics(), userId ?? "");
  } catch {
    // Reports are dropped silently: their failure must never disturb someone on a tour.
  }
};
