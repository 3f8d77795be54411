/**
 * A failure that a person can be shown. `outcome` tells the caller what it may assume:
 * - `refused`: the package did nothing.
 * - `unknown`: the request may have been carried out, so it may only be repeated unchanged.
 * - `reconnect`: the package did nothing, and will do nothing until an Admin connects again.
 * `isStaleMatch` says that a stored id no longer stands for anything usable.
 */
export class AccountingError extends Error {
  constructor(outcome, message, { code, traceId, cause, isStaleMatch = false } = {}) {
    super(message, { cause });
    this.name = 'AccountingError';
    this.outcome = outcome;
    this.code = code;
    this.traceId = traceId;
    this.isStaleMatch = isStaleMatch;
  }
}
