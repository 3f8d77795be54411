import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

const MAX_BATCH = 64;
const [SAVE, RELEASE, ROLL_BACK] = ['savepoint job', 'release savepoint job', 'rollback to savepoint job'].map((text) =>
  CompiledQuery.raw(text),
);

/**
 * Runs the jobs of a lane one at a time. Those that wait together share a transaction, and so one sync to disk.
 * A job that fails is rolled back alone, and nobody is answered before the commit.
 * A job is `{run(trx), onLost()}`; `onLost` says that what it did was not committed after all.
 */
export function createLanes(db) {
  const lanes = new Map();

  async function runGuarded(trx, job) {
    await trx.executeQuery(SAVE);
    try {
      job.outcome = { value: await job.run(trx) };
    } catch (error) {
      job.outcome = { error };
      await trx.executeQuery(ROLL_BACK);
    }
    await trx.executeQuery(RELEASE);
  }

  async function runBatch(jobs) {
    try {
      await db.transaction().execute(async (trx) => {
        if (jobs.length === 1) jobs[0].outcome = { value: await jobs[0].run(trx) };
        else for (const job of jobs) await runGuarded(trx, job);
      });
    } catch (error) {
      for (const job of jobs) {
        if (job.outcome && !job.outcome.error) job.onLost();
        job.outcome = { error };
      }
    }
    for (const { outcome, resolve, reject } of jobs) {
      if (outcome.error) reject(outcome.error);
      else resolve(outcome.value);
    }
  }

  async function drain(name, waiting) {
    do {
      await nextTurn();
      await runBatch(waiting.splice(0, MAX_BATCH));
    } while (waiting.length);
    lanes.delete(name);
  }

  return (name, job) =>
    new Promise((resolve, reject) => {
      const entry = { ...job, resolve, reject };
      if (lanes.has(name)) return lanes.get(name).push(entry);
      lanes.set(name, [entry]);
      drain(name, lanes.get(name));
    });
}
