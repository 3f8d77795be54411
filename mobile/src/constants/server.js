import Constants from 'expo-constants';

/** Set with EXPO_PUBLIC_API_URL when the app is built. */
export const SERVER_URL = Constants.expoConfig.extra.apiUrl;
