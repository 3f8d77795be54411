import { Act } from '../../../domain/actions/define.js';
import { LoadingDraft, NotLoaded } from './LoadingDraft.js';
import { netChanges } from './rows.js';

/** What a write, or a read of the records, works with while it holds its company's lock. */
export class Transaction {
  #rows;
  callbacks = [];
  user = null;

  /** `db` is Kysely inside the transaction. Use no other handle here: it would wait for this one. */
  constructor({ db, rows, set, companyId, seq, epoch, actionId }) {
    this.#rows = rows;
    Object.assign(this, { db, companyId, seq, epoch, actionId, now: new Date().toISOString() });
    this.records = new LoadingDraft(set, companyId, seq);
  }

  /** An Act of this write's user, at `input.at` if there is one. */
  act(input) {
    return new Act({ id: this.actionId, user: this.user, now: this.now }, input);
  }

  /** Runs `rule(records, act)`, which must not be async, and saves what it changed. A rule that throws changes nothing. */
  async run(rule, input) {
    const { records } = this;
    const start = records.journal.length;
    for (;;) {
      let result;
      try {
        result = rule(records, this.act(input));
      } catch (thrown) {
        records.rollBack(start);
        if (!(thrown instanceof NotLoaded)) throw thrown;
        await this.#load(thrown.wanted);
        continue;
      }
      if (records.journal.length > start) {
        await this.#rows.save(this.db, netChanges(records.journal.slice(start), records.set));
      }
      return result;
    }
  }

  perform(action, input) {
    return this.run((records, act) => action.apply(records, input, act), input);
  }

  /** Loads many rows at once, for a rule that would otherwise be run again for each `get` (field "id") or `everBy`. */
  preload(table, field, values) {
    return this.#load({ table, field, values: [...new Set(values)] });
  }

  /** Runs once the write is on disk, and not when its reply is only replayed. */
  afterCommit(callback) {
    this.callbacks.push(callback);
  }

  async #load(wanted) {
    this.records.borrow(wanted, await this.#rows.select(this.db, this.companyId, wanted));
  }
}
