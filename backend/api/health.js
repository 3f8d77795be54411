import { sql } from 'kysely';
import { RuleError } from '../../domain/errors.js';

export default function healthRoutes(api, app) {
  api.route('GET', '/health', { permission: 'anyone', summary: '200 when the server can do its work' }, async () => {
    try {
      await sql`select 1 from counters limit 1`.execute(app.db);
    } catch {
      throw new RuleError('unavailable', 'The database does not answer');
    }
    return { status: 'ok' };
  });
  api.route('GET', '/openapi.json', { permission: 'anyone', summary: 'This description of the API' }, () =>
    app.swagger(),
  );
}
