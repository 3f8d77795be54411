import Constants from 'expo-constants';

// Required only when it is built in: without Firebase's files its native module is left out of the app.
const firebase = Constants.expoConfig.extra.crashReports ? require('@react-native-firebase/crashlytics') : null;

// This call installs the handlers for unhandled errors, so index.js imports this file before the app.
const crashlytics = firebase?.getCrashlytics();

/** Reports carry the user's uuid and nothing else about them. Null clears it. */
export function setCrashReportUser(userId) {
  firebase?.setUserId(crashlytics, userId ?? '');
}

export function reportCrash(thrown) {
  firebase?.recordError(crashlytics, thrown instanceof Error ? thrown : new Error(String(thrown)));
}
