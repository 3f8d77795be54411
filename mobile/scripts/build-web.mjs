import fs from 'node:fs/promises';
import path from 'node:path';
import { appFolder, runExpo } from './expo.mjs';

const staging = path.join(appFolder, 'dist');
const target = path.resolve(appFolder, '../dist/app');

runExpo(['export', '--platform', 'web', '--output-dir', staging]);
await fs.rm(path.join(staging, 'metadata.json'));

// A failed build leaves the last good one in place.
await fs.rm(target, { recursive: true, force: true });
await fs.mkdir(path.dirname(target), { recursive: true });
await fs.rename(staging, target);
console.log(`Web app written to ${target}`);
