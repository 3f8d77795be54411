import fs from 'node:fs';
import path from 'node:path';
import { UPGRADE_COPIES } from '../../core/database/sqliteUpkeep.js';

export const SET_ASIDE = 'replaced_';
export const STAGING = '.restoring-';
export const BACKUP_NAME = 'transload-yard-backup-';

const NOT_LIVE = [UPGRADE_COPIES, SET_ASIDE, STAGING, BACKUP_NAME, 'lost+found'];

export const timestamp = () => new Date().toISOString().replace(/\D/g, '').slice(0, 17);

/** The names in the data folder that the server uses: not the copies that upgrades, restores and backups leave. */
export const liveEntries = ({ dataDir }) =>
  fs.readdirSync(dataDir).filter((name) => !NOT_LIVE.some((prefix) => name.startsWith(prefix)));

function filesUnder(dataDir, name) {
  const stats = fs.statSync(path.join(dataDir, name), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.isFile() ? [name] : [];
  return fs.readdirSync(path.join(dataDir, name)).flatMap((child) => filesUnder(dataDir, `${name}/${child}`));
}

/** The secret and the uploads, as paths from the data folder. */
export const storedFiles = (settings) =>
  liveEntries(settings)
    .filter((name) => !name.startsWith(path.basename(settings.databaseFile)))
    .flatMap((name) => filesUnder(settings.dataDir, name));
