import path from 'node:path';
import { backUp } from '../services/backup/backUp.js';
import { BACKUP_NAME, timestamp } from '../services/backup/dataFolder.js';
import { createProgress, rowCount } from './progress.js';

export default async function backupCommand(settings, [name = `${BACKUP_NAME}${timestamp()}.tar.gz`]) {
  const file = path.resolve(name);
  const saved = await backUp(settings, file, createProgress());
  console.log(`Saved ${rowCount(saved)} rows and ${saved.files} files to ${file}`);
  console.log('It holds the server’s secret: keep it as you would a password, and on another machine.');
}
