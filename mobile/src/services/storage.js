import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  // Android allows 6 MB in all.
  recordsLimit: 3_500_000,
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => (keys.length ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value) : []),
  write: async (pairs) => pairs.length && AsyncStorage.multiSet(pairs),
  remove: async (keys) => keys.length && AsyncStorage.multiRemove(keys),
};

export const exclusively = (run) => run();
