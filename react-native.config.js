module.exports = {
  dependencies: {
    // Its own build phase fails without GoogleService-Info.plist; the Xcode project has one that doesn't.
    '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
  },
};
