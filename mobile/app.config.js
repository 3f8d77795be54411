const firebase = require('./firebase-files');

const BRAND = '#0F3D26';
const APP_ID = process.env.APP_ID || 'com.example.transloadyard';
const apiUrl = (process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:8080').replace(/\/+$/, '');

module.exports = {
  name: 'Transload Yard',
  slug: 'transload-yard',
  scheme: 'transloadyard',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebase.ios },
  android: {
    package: APP_ID,
    googleServicesFile: firebase.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
    // A restored backup would send another phone's queue a second time.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { bundler: 'metro', output: 'single', themeColor: BRAND },
  experiments: { baseUrl: '/app' },
  extra: { apiUrl, crashReports: firebase.isSetUp },
  plugins: [
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: apiUrl.startsWith('http:') },
        ios: firebase.isSetUp ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of railcars, goods and finished tasks.',
        photosPermission: 'Attach photos to railcars, goods and tasks.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Record where in the yard a car or goods were handled.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
    ...(firebase.isSetUp ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};
