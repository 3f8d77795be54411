import * as Location from 'expo-location';

/** The device's position, or null when location is denied. */
export async function requestFix() {
  const known = await Location.getForegroundPermissionsAsync();
  const { granted } = known.status === 'undetermined' ? await Location.requestForegroundPermissionsAsync() : known;
  return granted ? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }) : null;
}
