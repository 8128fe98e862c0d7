// iOS backs up an app's documents, and purges its caches. So the tiles are documents, in a folder that the app
// marks at each launch as not to be backed up. expo-file-system has no call for that.
const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
const EXCLUDE_FROM_BACKUP = `    var offlineFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("offline", isDirectory: true)
    try? FileManager.default.createDirectory(at: offlineFolder, withIntermediateDirectories: true)
    var offlineValues = URLResourceValues()
    offlineValues.isExcludedFromBackup = true
    try? offlineFolder.setResourceValues(offlineValues)

`;

/** AppDelegate.swift with the folder marked first thing at launch. */
const patchAppDelegate = source => {
  if (source.includes(EXCLUDE_FROM_BACKUP)) return source;
  if (!LAUNCH.test(source))
    throw new Error("AppDelegate.swift has no launch method to exclude the tiles from backups.");
  return source.replace(LAUNCH, head => head + EXCLUDE_FROM_BACKUP);
};

const withTilesOutOfBackup = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = patchAppDelegate(modConfig.modResults.contents);
    return modConfig;
  });

module.exports = Object.assign(withTilesOutOfBackup, { patchAppDelegate });
