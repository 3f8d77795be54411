import * as DocumentPicker from 'expo-document-picker';
import { Clipboard } from 'react-native';
import { toast } from '../components/kit';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, type, content }) {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function pickFile({ types = '*/*' } = {}) {
  const { assets } = await DocumentPicker.getDocumentAsync({ type: types, base64: false });
  if (!assets) return null;
  const [{ file }] = assets;
  return { name: file.name, size: file.size, type: file.type, part: file };
}

export async function shareText(text) {
  // navigator.clipboard is missing on plain HTTP.
  if (navigator.clipboard) await navigator.clipboard.writeText(text);
  else if (!Clipboard.setString(text)) throw new Error('Select the text and copy it');
  toast.success('Copied');
}
