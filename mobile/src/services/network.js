import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../constants/server';

// By default it would probe an outside address.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityTest: async ({ status }) => status === 200 });

/** Calls `onChange(connected)`, and gives the function that stops it. */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
