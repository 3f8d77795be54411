import { invalid } from '../../domain/errors.js';
import { uploadName, uploadPath, writeWhole } from './uploads.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 60_000_000;
const THUMBNAIL_SIDE = 300;

export const photoPath = (dataDir, companyId, file, { thumbnail = false } = {}) =>
  uploadPath(dataDir, companyId, thumbnail ? `${file}-small` : file);

/** Decoding the whole image for its thumbnail is what proves that it is one. */
async function decode(bytes) {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS });
    const { format } = await image.metadata();
    if (FORMATS.includes(format)) {
      return { format, thumbnail: await image.rotate().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer() };
    }
  } catch {
    // Refused below, like an image of any other kind.
  }
  throw invalid('That file is not a JPEG, PNG or WebP image of up to 60 megapixels', 'file');
}

/** Stores a photo and its thumbnail under the hash of its bytes, so that a repeated upload overwrites nothing else. */
export async function storePhoto(dataDir, companyId, bytes) {
  const { format, thumbnail } = await decode(bytes);
  const file = uploadName(bytes);
  await writeWhole(photoPath(dataDir, companyId, file), bytes);
  await writeWhole(photoPath(dataDir, companyId, file, { thumbnail: true }), thumbnail);
  return { file, type: `image/${format}` };
}
