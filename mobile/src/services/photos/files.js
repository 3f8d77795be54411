import { File, Paths } from 'expo-file-system';

// Pickers write to a cache that the system may empty, and the documents folder's path changes between installs.
const fileOf = (id) => new File(Paths.document, `photo-${id}.jpg`);

export const keepFile = (id, uri) => new File(uri).copy(fileOf(id));
export const localUri = async (id) => fileOf(id).uri;
export const formPart = async (id) => ({ uri: fileOf(id).uri, name: 'photo.jpg', type: 'image/jpeg' });

export async function dropFile(id) {
  if (fileOf(id).exists) fileOf(id).delete();
}
