// Crashlytics has no web client.
export const identifyInCrashReports = async () => {};

export const reportCrash = async () => {};
