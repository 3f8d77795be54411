import { sql } from 'kysely';
import { addTime, MINUTE } from '../../domain/calendar.js';
import { RuleError } from '../../domain/errors.js';

const WINDOW = 15 * MINUTE;

/** Counts guesses in the database, so that the limits hold across processes. */
export function attemptLimiter({ db, secrets, settings }) {
  const idOf = (name) => secrets.digest('attempts', name);

  async function count(name, max) {
    const now = new Date().toISOString();
    const expiresAt = addTime(now, WINDOW);
    const ended = sql`attempts."expiresAt" <= ${now}`;
    const row = await db
      .insertInto('attempts')
      .values({ id: idOf(name), count: 1, expiresAt })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({
          count: sql`case when ${ended} then 1 else attempts.count + 1 end`,
          expiresAt: sql`case when ${ended} then ${expiresAt} else attempts."expiresAt" end`,
        }),
      )
      .returning('count')
      .executeTakeFirst();
    if (row.count > max) throw new RuleError('rate_limited', 'Too many tries. Wait 15 minutes and try again');
  }

  /**
   * Runs `attempt` unless one of `limits` (name to the most failures) is used up. It is counted beforehand, so that
   * guesses sent all at once are limited too, and taken off again when it succeeds. Without `attempt` it stays counted.
   */
  return async function limited(limits, attempt) {
    if (!settings.rateLimits) return attempt?.();
    for (const [name, max] of Object.entries(limits)) await count(name, max);
    if (!attempt) return undefined;
    const result = await attempt();
    const ids = Object.keys(limits).map(idOf);
    await db
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('id', 'in', ids)
      .execute();
    return result;
  };
}
