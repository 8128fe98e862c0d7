const firebaseFiles = require("./firebaseFiles");

const unlinked = { platforms: { android: null, ios: null } };

// Firebase's native code stops a build, or the app, when it finds no project files.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
