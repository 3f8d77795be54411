import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { VERSION } from '../../backend/core/version.js';
import { createCompany } from '../../backend/tests/support/company.js';
import { temporaryFolder } from '../../backend/tests/support/installation.js';
import { startProcess } from '../../backend/tests/support/process.js';
import { inRoot, npm, outputOf, ROOT } from '../lib/run.js';

// Compiling SQLite takes minutes where its prebuilt binary cannot be fetched, and a git install does it twice.
const FULL = Boolean(process.env.FULL_INSTALL);
const SQLITE_BUILD = path.join('node_modules', 'better-sqlite3', 'build');

async function installInEmptyFolder(source, ...flags) {
  const cwd = temporaryFolder();
  await outputOf(npm('install', '--prefix', cwd, '--prefer-offline', '--no-audit', ...flags, source), { cwd });
  return cwd;
}

async function assertWorks(t, folder) {
  const command = path.join(folder, 'node_modules', '.bin', 'transload-yard');
  assert.equal(await outputOf([command, '--version'], { cwd: folder }), `${VERSION}\n`);
  const installed = fs.readdirSync(path.join(folder, 'node_modules'));
  assert.deepEqual(
    installed.filter((name) => /expo|metro|react|eslint/.test(name)),
    [],
  );

  const server = await startProcess({ DATA_DIR: path.join(folder, 'data') }, [command]);
  t.after(() => server.stop());
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(server.url)).text());
  const files = fs.readdirSync(inRoot('dist', 'app'), { recursive: true }).filter((name) => name.endsWith('.ttf'));
  for (const address of [script, '/app/sw.js', ...files.map((name) => `/app/${name}`)]) {
    assert.equal((await fetch(server.url + address)).status, 200, address);
  }

  const company = await createCompany(server);
  const track = await company.addTrack(3);
  await company.admin.post(`/spots/${track.spots[1].id}/place`, { carNumber: 'ABCX 123456' });
  assert.deepEqual(await company.numbersOn(track), [null, 'ABCX 123456', null]);
}

test('installed from the tarball, it serves the API and the web app, and places a car', async (t) => {
  const packed = temporaryFolder();
  await outputOf(npm('pack', '--pack-destination', packed));
  const tarball = path.join(packed, `transload-yard-${VERSION}.tgz`);
  const folder = await installInEmptyFolder(tarball, ...(FULL ? [] : ['--ignore-scripts']));
  if (!FULL) fs.symlinkSync(inRoot(SQLITE_BUILD), path.join(folder, SQLITE_BUILD));
  await assertWorks(t, folder);
});

test('installed from a git URL, it does the same', { skip: !FULL && 'set FULL_INSTALL=1' }, async (t) => {
  await assertWorks(t, await installInEmptyFolder(`git+${pathToFileURL(ROOT)}`));
});
