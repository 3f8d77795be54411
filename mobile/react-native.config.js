const firebase = require('./firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// Without its files Firebase's native code fails the build, and it would otherwise be linked for being installed.
module.exports = {
  dependencies: firebase.isSetUp
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
