import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useState } from 'react';

async function readPosition() {
  if (!(await requestForegroundPermissionsAsync()).granted) return {};
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lng: coords.longitude };
}

/** `{lat, lng}` once the device knows them. Nothing waits for it: denied or not found, it stays empty. */
export function usePosition() {
  const [position, setPosition] = useState({});
  useEffect(() => {
    readPosition().then(setPosition, () => setPosition({}));
  }, []);
  return position;
}
