import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { MAX_PHOTOS_A_PICK, PHOTO_LONG_SIDE } from '@domain/crew/photos.js';

/** Saving it anew also turns it upright. */
async function compressed({ uri }) {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > PHOTO_LONG_SIDE) {
    const size = image.width >= image.height ? { width: PHOTO_LONG_SIDE } : { height: PHOTO_LONG_SIDE };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** Gives `{uris, leftOut}`. A browser ignores the limit of a pick, so it is applied here too. */
async function taken({ assets }) {
  const uris = [];
  for (const asset of assets?.slice(0, MAX_PHOTOS_A_PICK) ?? []) uris.push(await compressed(asset));
  return { uris, leftOut: (assets?.length ?? 0) - uris.length };
}

export const pickPhotos = () =>
  ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: MAX_PHOTOS_A_PICK }).then(taken);

/** Null when the camera is denied. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync().then(taken) : null;
}

export const isCameraDenied = async () => (await ImagePicker.getCameraPermissionsAsync()).status === 'denied';
