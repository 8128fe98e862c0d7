const { existsSync } = require("node:fs");
const path = require("node:path");

const files = {
  android: path.resolve(__dirname, process.env.FIREBASE_ANDROID_FILE || "google-services.json"),
  ios: path.resolve(__dirname, process.env.FIREBASE_IOS_FILE || "GoogleService-Info.plist"),
};

/** The Firebase project's two files, or null: a build without both has no crash reports. */
module.exports = Object.values(files).every(existsSync) ? files : null;
