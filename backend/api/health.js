import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { RuleError } from '../../domain/errors.js';

const PATIENCE_MS = 3000;
const LEAST_FREE_BYTES = 1024 * 1024;

async function insist(check, message) {
  const passed = await Promise.race([check.catch(() => false), sleep(PATIENCE_MS, false, { ref: false })]);
  if (!passed) throw new RuleError('unavailable', message);
}

export default function healthRoutes(api, app) {
  const health = {
    permission: 'anyone',
    summary: '200 when the server can do its work',
    options: { config: { unlimited: true } },
  };
  api.route('GET', '/health', health, async () => {
    await insist(sql`select 1 from counters limit 1`.execute(app.db), 'The database does not answer');
    const hasRoom = statfs(app.settings.dataDir).then(({ bavail, bsize }) => bavail * bsize >= LEAST_FREE_BYTES);
    await insist(hasRoom, 'The data folder is full or missing');
    return { status: 'ok' };
  });
  api.route('GET', '/openapi.json', { permission: 'anyone', summary: 'This description of the API' }, () =>
    app.swagger(),
  );
}
