import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inRoot, npm, ROOT, run } from './run.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const BUILD_STAMP = inRoot('dist', 'app-sources.sha256');
const NOT_WEB_SOURCES = new Set(['node_modules', 'tests', 'dist', 'ios', 'android']);

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

function isInstalled(folder) {
  // npm writes this file last, so an interrupted install lacks it.
  if (!existsSync(path.join(folder, 'node_modules', '.package-lock.json'))) return false;
  return Object.entries(readJson(path.join(folder, 'package-lock.json')).packages).every(([place, locked]) => {
    if (place === '' || locked.optional || locked.devOptional) return true;
    const manifest = path.join(folder, place, 'package.json');
    return existsSync(manifest) && readJson(manifest).version.replace(/^v/, '') === locked.version;
  });
}

async function install(folder, what) {
  if (isInstalled(folder)) return;
  console.log(`Installing ${what}. This happens once, and can take a few minutes…`);
  // A global install from a git URL hands its own --global down to this one.
  await run(npm('ci', '--include=dev', '--global=false', '--prefix', folder, '--no-audit', '--no-fund'));
}

export const installServerPackages = () => install(ROOT, 'the server’s packages');
export const installAppPackages = () => install(inRoot('mobile'), 'the app’s packages');

function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && !NOT_WEB_SOURCES.has(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(path.join(folder, entry.name)) : path.join(folder, entry.name)));
}

function hashWebSources() {
  const hash = createHash('sha256');
  for (const file of [inRoot('package-lock.json'), ...filesIn(inRoot('domain')), ...filesIn(inRoot('mobile'))].sort()) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the web app into dist/app, unless that was built from the sources as they are now. */
export async function buildWebApp() {
  const sources = hashWebSources();
  const built = existsSync(BUILD_STAMP) && existsSync(inRoot('dist', 'app', 'index.html'));
  if (built && readFileSync(BUILD_STAMP, 'utf8') === sources) return;
  await installAppPackages();
  console.log('Building the web app…');
  rmSync(BUILD_STAMP, { force: true });
  await run(npm('--prefix', inRoot('mobile'), 'run', 'build:web'), { env: EXPO_ENV });
  writeFileSync(BUILD_STAMP, sources);
}

export async function prepareToServe() {
  await installServerPackages();
  await buildWebApp();
}
