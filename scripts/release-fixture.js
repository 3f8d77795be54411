// Keeps this version's formats, in backend/tests/fixtures/releases, so that later versions are tested on them.
import fs from 'node:fs';
import path from 'node:path';
import { create } from 'tar';
import { readSettings } from '../backend/core/settings.js';
import { VERSION } from '../backend/core/version.js';
import { backUp } from '../backend/services/backup/backUp.js';
import { startDemoServer } from '../backend/tests/support/demo.js';
import { openDevice } from '../backend/tests/support/device.js';
import { newInstallation, temporaryFolder } from '../backend/tests/support/installation.js';
import { ACTIONS } from '../domain/actions/index.js';
import { inRoot } from './lib/run.js';

const folder = temporaryFolder();
const env = { ...(await newInstallation({ postgres: false })), DATA_DIR: path.join(folder, 'data') };
const demo = await startDemoServer({ env });
const { crew } = demo.as;

const device = await openDevice(crew);
device.online = false;
const { spots } = demo.tracks.storage;
const { result: car } = await device.engine.perform(ACTIONS.placeCar, { id: spots[14].id, carNumber: 'RELX 1' });
await device.engine.perform(ACTIONS.placeCar, { id: spots[15].id, railcarId: car.id, fromSpotId: spots[14].id });
await device.engine.perform(ACTIONS.releaseCar, { id: car.id });
device.engine.close();

const facts = {
  email: crew.email,
  password: crew.password,
  storage: [...device.storage.values],
  queued: device.engine.unsent.length,
  car: { id: car.id, status: 'released', standingSpotId: spots[15].id },
};
fs.writeFileSync(path.join(folder, 'device.json'), JSON.stringify(facts));
await backUp(readSettings(env), path.join(folder, 'backup.tar.gz'), () => {});
await demo.stop();

const file = inRoot('backend', 'tests', 'fixtures', 'releases', `${VERSION}.tar.gz`);
fs.mkdirSync(path.dirname(file), { recursive: true });
await create({ file, cwd: folder, gzip: { level: 9 }, portable: true }, fs.readdirSync(folder));
console.log(`Wrote ${file}`);
