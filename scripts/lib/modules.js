import { readdirSync } from 'node:fs';

/** Imports every .js file of a folder (a URL ending in a slash), in the order of their names. */
export function importAll(folder) {
  const files = readdirSync(folder).filter((file) => file.endsWith('.js'));
  return Promise.all(
    files.sort().map(async (file) => ({ name: file.replace(/^\d+-|\.js$/g, ''), ...(await import(folder + file)) })),
  );
}
