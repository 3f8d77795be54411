import { never } from '../../domain/tables/define.js';
import { TABLES } from '../../domain/tables/index.js';
import { inSnapshot } from '../core/database/index.js';
import { changesBetween } from '../core/ledger/changes.js';
import { IN_PLAY } from '../core/ledger/rows.js';
import { rowsOf } from './records.js';

async function rowsInPlay(db, companyId) {
  const rows = {};
  for (const [table, { inPlay, deviceLimit }] of Object.entries(TABLES)) {
    if (inPlay === never) continue;
    const query = rowsOf(db, companyId, table).where(IN_PLAY);
    rows[table] = await (deviceLimit ? query.orderBy('version', 'desc').limit(deviceLimit) : query).execute();
  }
  return rows;
}

/** What brings a device from `since` to now. With a null `from`, the rows replace all that it holds. */
export function catchUp({ db: pool, ledger }, companyId, { since, epoch, pendingActionId }) {
  return inSnapshot(pool, async (db) => {
    const counter = await ledger.counter(companyId, db);
    const continues = since != null && epoch === counter.epoch;
    const changes = continues && (await changesBetween(db, ledger.rows, companyId, since, counter.seq));
    if (changes) return { from: since, ...counter, ...changes };

    const query = db.selectFrom('writes').select('actionId').where('companyId', '=', companyId);
    const done = pendingActionId ? await query.where('actionId', '=', pendingActionId).execute() : [];
    const actionIds = done.map((write) => write.actionId);
    return { from: null, ...counter, rows: await rowsInPlay(db, companyId), removed: {}, actionIds };
  });
}
