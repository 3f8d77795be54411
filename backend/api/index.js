import fs from 'node:fs';
import { createToolkit } from './toolkit.js';

const FOLDER = new URL('./', import.meta.url);

/** Every file here with a default export declares one subject's routes, as `(api, app) => {...}`. */
export async function registerRoutes(app) {
  const files = fs.readdirSync(FOLDER).filter((file) => file.endsWith('.js'));
  const modules = await Promise.all(files.map((file) => import(new URL(file, FOLDER))));
  for (const [index, { default: declare }] of modules.entries()) {
    await declare?.(createToolkit(app, files[index].replace(/\.js$/, '')), app);
  }
}
