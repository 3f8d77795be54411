import fs from 'node:fs';
import path from 'node:path';
import { inSnapshot, withExistingDatabase } from '../../core/database/index.js';
import { appliedMigrations, MIGRATIONS_TABLE } from '../../core/database/migrate.js';
import { SECRET_FILE } from '../../core/secrets.js';
import { VERSION } from '../../core/version.js';
import { FILES, FORMAT, MANIFEST, tableFile, writeArchive } from './archive.js';
import { BACKUP_NAME, storedFiles } from './dataFolder.js';

const ROWS_A_READ = 1000;

/** Writes every table, as of one moment, into `folder`. Gives the manifest. */
function dumpTables(database, folder, progress) {
  return inSnapshot(database.db, async (trx) => {
    const migrations = await appliedMigrations(database, trx);
    const manifest = { format: FORMAT, version: VERSION, takenAt: new Date().toISOString(), migrations, tables: {} };
    const tables = (await database.tableNames(trx)).filter((table) => table !== MIGRATIONS_TABLE);
    fs.mkdirSync(path.join(folder, 'tables'));
    for (const [index, table] of tables.entries()) {
      const file = path.join(folder, tableFile(table));
      fs.writeFileSync(file, '');
      manifest.tables[table] = 0;
      for await (const rows of database.scan(trx, table, ROWS_A_READ)) {
        fs.appendFileSync(file, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
        manifest.tables[table] += rows.length;
      }
      progress('Reading tables', index + 1, tables.length);
    }
    return manifest;
  });
}

/** Saves an installation, which may be running, to `file`. Gives the manifest, with the number of `files`. */
export async function backUp(settings, file, progress) {
  if (!fs.existsSync(path.join(settings.dataDir, SECRET_FILE))) {
    throw new Error(`${settings.dataDir} is not a server’s data folder. Set DATA_DIR as it is for the server.`);
  }
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  // Beside the target, so that a full data disk does not stop a backup, and a half-written one never has its name.
  const staging = fs.mkdtempSync(path.join(path.dirname(file), BACKUP_NAME));
  try {
    const manifest = await withExistingDatabase(settings, (database) => dumpTables(database, staging, progress));
    // Listed after the tables: an upload is on disk before its record is, so every record finds its file.
    const files = storedFiles(settings).filter((name) => !path.join(settings.dataDir, name).startsWith(staging));
    fs.writeFileSync(path.join(staging, MANIFEST), JSON.stringify(manifest));

    async function* entries() {
      for (const name of [MANIFEST, ...Object.keys(manifest.tables).map(tableFile)]) {
        yield { name, handle: await fs.promises.open(path.join(staging, name)) };
      }
      for (const [index, name] of files.entries()) {
        const handle = await fs.promises.open(path.join(settings.dataDir, name)).catch((error) => {
          // The draft of an upload that has finished since.
          if (error.code !== 'ENOENT') throw error;
        });
        if (handle) yield { name: `${FILES}/${name}`, handle };
        progress('Packing files', index + 1, files.length);
      }
    }
    const draft = path.join(staging, 'archive');
    await writeArchive(draft, entries());
    fs.renameSync(draft, file);
    return { ...manifest, files: files.length };
  } finally {
    fs.rmSync(staging, { recursive: true, force: true });
  }
}
