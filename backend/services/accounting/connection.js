import { DAY, MINUTE, toInstant } from '../../../domain/calendar.js';
import { invalid } from '../../../domain/errors.js';
import { withLock } from '../../core/locks.js';
import { changeConnection, connectionsIdleSince, liveConnection, saveConnection } from '../../crud/accounting.js';
import { AccountingError } from './accountingError.js';

// A refresh token lapses after 100 days without use.
const LONGEST_IDLE = 30 * DAY;

/** A company's grant from the accounting package: getting it, keeping it alive and giving it back. */
export function createConnections(app, adapter) {
  const { db, secrets, ledger, log } = app;

  const seal = ({ accessToken, refreshToken, lifetimeSeconds }) =>
    secrets.seal(
      JSON.stringify({ accessToken, refreshToken, renewAt: Date.now() + lifetimeSeconds * 1000 - 5 * MINUTE }),
    );
  const open = (sealedTokens) => JSON.parse(secrets.open(sealedTokens));

  // Under a lock, because two refreshes at once can lose the grant; saved at once, because the old token is then dead.
  const accessToken = ({ companyId, booksId }, rejected) =>
    withLock(app, `accounting tokens ${companyId}`, async () => {
      const { sealedTokens, booksId: connected } = (await liveConnection(db, companyId)) ?? {};
      if (connected !== booksId) throw new AccountingError('unknown', 'The QuickBooks connection changed. Try again.');
      const tokens = open(sealedTokens);
      if (tokens.accessToken !== rejected && tokens.renewAt > Date.now()) return tokens.accessToken;
      const renewed = await adapter.refresh(tokens.refreshToken);
      const fields = { sealedTokens: seal(renewed), renewedAt: toInstant(Date.now()), needsReconnect: false };
      await changeConnection(db, { companyId, sealedTokens }, fields);
      return renewed.accessToken;
    });

  async function revoke(sealedTokens) {
    try {
      await adapter.revoke(open(sealedTokens).refreshToken);
      return true;
    } catch (err) {
      log.warn({ err }, 'accounting grant not revoked');
      return false;
    }
  }

  async function readGrant({ code, booksId, redirectUri }) {
    try {
      const tokens = await adapter.exchangeCode({ code, redirectUri });
      // Reading the books also proves that the grant is for them: their id came through the browser.
      const books = adapter.openBooks({ booksId, accessToken: async () => tokens.accessToken });
      return {
        booksId,
        sealedTokens: seal(tokens),
        booksName: await books.name(),
        incomeAccounts: await books.incomeAccounts(),
      };
    } catch (err) {
      if (!(err instanceof AccountingError)) throw err;
      log.warn({ err }, 'accounting not connected');
      throw invalid(err.outcome === 'reconnect' ? 'QuickBooks did not accept that sign-in. Try again.' : err.message);
    }
  }

  /** Tokens and matches are kept either way: an outage at Intuit looks the same as a grant that was taken away. */
  const noteAccess = ({ companyId, booksId }, error) =>
    changeConnection(db, { companyId, booksId }, { needsReconnect: error?.outcome === 'reconnect' });

  return {
    revoke,
    noteAccess,

    async connect({ companyId, userId }, answer) {
      const grant = await readGrant(answer);
      let replaced;
      await ledger.write(
        { companyId, userId, permission: 'connections.manage', name: 'connect accounting' },
        async (tx) => {
          replaced = await saveConnection(tx, grant);
        },
      );
      if (replaced?.sealedTokens && replaced.booksId !== grant.booksId) await revoke(replaced.sealedTokens);
    },

    booksOf: (connection) =>
      adapter.openBooks({ booksId: connection.booksId, accessToken: (rejected) => accessToken(connection, rejected) }),

    async renewIdle() {
      for (const connection of await connectionsIdleSince(db, toInstant(Date.now() - LONGEST_IDLE))) {
        try {
          await accessToken(connection, open(connection.sealedTokens).accessToken);
        } catch (err) {
          log.warn({ err }, 'accounting grant not renewed');
          if (err.outcome === 'reconnect') await noteAccess(connection, err);
        }
      }
    },
  };
}
