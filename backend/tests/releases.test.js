import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { readSettings } from '../core/settings.js';
import { restore } from '../services/backup/restore.js';
import { apiClient } from './support/company.js';
import { deviceStorage, openDevice } from './support/device.js';
import { newInstallation, SQLITE_ONLY, temporaryFolder } from './support/installation.js';
import { startServer } from './support/server.js';

// `npm run release-fixture` makes these. A released one is never made again.
const RELEASES = fileURLToPath(new URL('fixtures/releases/', import.meta.url));

function unpack(name) {
  const folder = temporaryFolder();
  extract({ file: path.join(RELEASES, name), cwd: folder, sync: true, preserveOwner: false });
  return folder;
}

/** The release's device, which queued actions without signal, comes back to a server that holds the release's data. */
async function assertDeviceCatchesUp(t, folder, env) {
  const { email, password, storage, queued, car } = JSON.parse(fs.readFileSync(path.join(folder, 'device.json')));
  const server = await startServer({ env });
  t.after(server.stop);
  const { accessToken, user } = await apiClient(server.url).post('/auth/sign-in', { email, password });
  const crew = { ...apiClient(server.url, accessToken), user };
  const whereIs = ({ id, status, standingSpotId }) => ({ id, status, standingSpotId });

  const device = await openDevice(crew, deviceStorage(new Map(storage)), { online: false });
  t.after(() => device.engine.close());
  assert.equal(device.engine.unsent.length, queued);
  assert.deepEqual(whereIs(device.engine.records.get('railcars', car.id)), car);

  device.online = true;
  await device.engine.sync();
  await device.engine.save();
  assert.deepEqual(device.engine.queue, []);
  assert.deepEqual(whereIs(await crew.get(`/railcars/${car.id}`)), car);
}

for (const name of fs.readdirSync(RELEASES)) {
  const version = path.basename(name, '.tar.gz');

  test(`the database and a device's queue of ${version} open`, SQLITE_ONLY, async (t) => {
    const folder = unpack(name);
    await assertDeviceCatchesUp(t, folder, { DATA_DIR: path.join(folder, 'data'), DATABASE_URL: '' });
  });

  test(`a backup of ${version} restores, and the device keeps its queue through that`, async (t) => {
    const [folder, env] = [unpack(name), await newInstallation()];
    await restore(readSettings(env), path.join(folder, 'backup.tar.gz'), { progress() {} });
    await assertDeviceCatchesUp(t, folder, env);
  });
}
