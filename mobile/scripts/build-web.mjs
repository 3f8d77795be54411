import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';
import { appFolder, runExpo } from './expo.mjs';

const staging = path.join(appFolder, 'dist');
const target = path.resolve(appFolder, '../dist/app');

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(staging, 'sw.js'),
    globDirectory: staging,
    globPatterns: ['**/*'],
    // The icon font lies under assets/node_modules, which workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    navigateFallback: 'index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A warning means that a file was left out, and the app would not start offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file) {
  const bytes = await fs.readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

runExpo(['export', '--platform', 'web', '--output-dir', staging]);
await fs.rm(path.join(staging, 'metadata.json'));
await writeServiceWorker();
const files = await fs.readdir(staging, { recursive: true });
await Promise.all(
  files.filter((name) => /\.(js|html|ttf)$/.test(name)).map((name) => precompress(path.join(staging, name))),
);

// A failed build leaves the last good one in place.
await fs.rm(target, { recursive: true, force: true });
await fs.mkdir(path.dirname(target), { recursive: true });
await fs.rename(staging, target);
console.log(`Web app written to ${target}`);
