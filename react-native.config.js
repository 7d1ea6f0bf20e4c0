const hasFirebase = process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST;

// Crashlytics adds an Xcode step that fails without the Firebase files, so it is linked only with them.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null, android: null } } },
};
