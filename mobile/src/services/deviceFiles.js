import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** Hands text or bytes to the user as a file: the share sheet here, a download on the web. */
export async function saveFile({ name, type, content }) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await Sharing.shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Resolves to `{name, size, type, part}`, or null when cancelled. `part` goes into a FormData. */
export async function pickFile({ types = '*/*' } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: types });
  if (!assets) return null;
  const [{ uri, name, size, mimeType: type = 'application/octet-stream' }] = assets;
  return { name, size, type, part: { uri, name, type } };
}

export async function shareText(text) {
  await Share.share({ message: text });
}
