import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

export const clientHeaders = {};
export const readTokens = async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? 'null');
export const saveTokens = ({ accessToken, refreshToken }) =>
  SecureStore.setItemAsync(KEY, JSON.stringify({ accessToken, refreshToken }));
export const forgetTokens = () => SecureStore.deleteItemAsync(KEY);
