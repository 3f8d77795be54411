import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export const uploadName = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const uploadPath = (dataDir, companyId, file) => path.join(dataDir, 'uploads', companyId, file);

export async function writeWhole(file, bytes) {
  const draft = `${file}.${randomUUID()}`;
  await fs.mkdir(path.dirname(file), { recursive: true });
  await fs.writeFile(draft, bytes, { flush: true });
  await fs.rename(draft, file);
}
