import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, Header } from 'tar';

// A backup is a .tar.gz of manifest.json, tables/NAME.jsonl with one row a line, and files/ as in the data folder.
export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const FILES = 'files';
export const tableFile = (table) => `tables/${table}.jsonl`;

const BLOCK = 512;

async function* tarOf(entries) {
  for await (const { name, handle } of entries) {
    const { size, mtime } = await handle.stat();
    const header = new Header({ path: name, type: 'File', mode: 0o600, size, mtime });
    if (header.encode()) throw new Error(`A backup cannot hold a file named ${name}`);
    yield header.block;
    if (size) yield* handle.createReadStream({ end: size - 1, autoClose: false });
    await handle.close();
    yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
  }
  yield Buffer.alloc(2 * BLOCK);
}

/** `entries` gives `{name, handle}`: open files, which stay readable even if the server deletes them meanwhile. */
export const writeArchive = (file, entries) =>
  // Photos do not shrink, so the quickest level loses little. Gzip's checksum is what shows a damaged backup.
  pipeline(tarOf(entries), createGzip({ level: 1 }), fs.createWriteStream(file, { mode: 0o600, flush: true }));

/** Unpacks a backup into `folder`, and gives its manifest. */
export async function unpackArchive(file, folder) {
  const onlyFiles = { cwd: folder, strict: true, preserveOwner: false, filter: (name, entry) => entry.type === 'File' };
  try {
    await pipeline(fs.createReadStream(file), createGunzip(), extract({ ...onlyFiles, sync: true }));
    return JSON.parse(fs.readFileSync(path.join(folder, MANIFEST), 'utf8'));
  } catch (error) {
    throw new Error(`${file} could not be unpacked as a backup: ${error.message}`);
  }
}
