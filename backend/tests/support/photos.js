import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A JPEG of noise, so that no two are alike. */
export async function samplePhoto(side = 32) {
  const raw = { width: side, height: side, channels: 3 };
  return new Blob(
    [
      await sharp(randomBytes(side * side * 3), { raw })
        .jpeg()
        .toBuffer(),
    ],
    { type: 'image/jpeg' },
  );
}

export function photoForm(fields, photo) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, file: photo })) form.append(name, value);
  return form;
}
