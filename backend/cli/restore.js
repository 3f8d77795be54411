import { restore } from '../services/backup/restore.js';
import { createProgress, rowCount } from './progress.js';

export default async function restoreCommand(settings, [file], { replace }) {
  const restored = await restore(settings, file, { replace, progress: createProgress() });
  console.log(`Restored ${rowCount(restored)} rows and their files, as they were at ${restored.takenAt}.`);
  if (!replace) return;
  const places = settings.databaseUrl ? 'the folder and the PostgreSQL schema' : 'the folder';
  console.log(`What was here before is kept in ${places} named ${restored.setAside}.`);
}
