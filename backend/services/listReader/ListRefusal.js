import { LIST_LIMITS } from '../../../domain/lists/columns.js';

/** The whole list cannot be read. The message tells the user what to do about it. */
export class ListRefusal extends Error {
  constructor(message, { tooLarge = false } = {}) {
    super(message);
    this.tooLarge = tooLarge;
  }
}

export const tooManyRows = () =>
  new ListRefusal(`A list can have ${LIST_LIMITS.rows.toLocaleString('en-US')} rows at most. Split it in two.`, {
    tooLarge: true,
  });
