import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { pushInvoice } from '../../domain/actions/accounting.js';
import { HOUR, MINUTE } from '../../domain/calendar.js';
import { accountingChoicesShape, finishAccountingShape, startAccountingShape } from '../../domain/connections.js';
import { invalid } from '../../domain/errors.js';
import { endConnection, liveConnection, saveChoices } from '../crud/accounting.js';
import { issueToken, spendToken } from '../crud/oneTimeTokens.js';
import { needRow } from '../crud/records.js';
import { recordShape } from '../schemas/common.js';
import { accountingReply, providerAnswer, visitStarted } from '../schemas/connections.js';
import { createConnections } from '../services/accounting/connection.js';
import { createPushes } from '../services/accounting/push.js';
import { quickBooksOnline } from '../services/accounting/quickbooks/index.js';
import { ACCOUNTING, onwardUrl, readState, returnUrlFor, writeState } from '../services/providerReturn.js';

const permission = 'connections.manage';

/** At start, and then again and again until the server closes. */
function repeat(app, everyMs, job) {
  const run = () => void job().catch((err) => app.log.error({ err }, 'accounting upkeep failed'));
  const timer = setInterval(run, everyMs).unref();
  app.addHook('onReady', async () => run());
  app.addHook('preClose', async () => clearInterval(timer));
}

function connectionRoutes(api, app, adapter, connections) {
  const { secrets, settings } = app;
  const reply = accountingReply;
  const redirectUri = () => returnUrlFor(settings, ACCOUNTING);

  async function stateOf({ db, companyId }) {
    const live = await liveConnection(db, companyId);
    const { booksName, needsReconnect, incomeAccounts, incomeAccountId, taxCode } = live ?? {};
    const connection = live && { booksName, needsReconnect, incomeAccounts, incomeAccountId, taxCode };
    return { isAvailable: Boolean(adapter), isStandIn: Boolean(adapter?.isStandIn), connection };
  }

  api.read('/accounting', { summary: 'The accounting connection', reply }, stateOf);

  const choosing = {
    permission,
    summary: 'Choose the income account and tax code',
    body: accountingChoicesShape,
    reply,
  };
  api.write('PATCH', '/accounting', choosing, async (tx, input) => {
    await saveChoices(tx, input);
    return stateOf(tx);
  });

  const starting = {
    permission,
    summary: 'Begin connecting QuickBooks',
    body: startAccountingShape,
    reply: visitStarted,
    secretReply: true,
  };
  api.write('POST', '/accounting/connection/start', starting, async ({ db }, { device }, prepared, caller) => {
    if (!adapter) throw invalid('QuickBooks is not set up on this server');
    const proof = await issueToken({ db, secrets }, ACCOUNTING, caller.accountId);
    const state = writeState({ device, purpose: ACCOUNTING, audience: ACCOUNTING, proof });
    return { authorizationUrl: adapter.authorizationUrl({ state, redirectUri: redirectUri() }), state };
  });

  const returning = {
    permission: 'anyone',
    summary: "Pass QuickBooks' answer on to the app",
    query: providerAnswer,
    status: 302,
  };
  api.route('GET', `/auth/return/${ACCOUNTING}`, returning, ({ query }, response) =>
    response.redirect(onwardUrl(settings, ACCOUNTING, query)),
  );

  // The state is spent before the code is used, because a code sent twice can end the grant that it gave.
  async function connect({ replayed }, { caller, body }) {
    if (!replayed) await connections.connect(caller, { ...body, redirectUri: redirectUri() });
    return stateOf({ db: app.db, companyId: caller.companyId });
  }
  const finishing = {
    permission,
    summary: 'Finish connecting QuickBooks',
    body: finishAccountingShape,
    reply,
    after: connect,
  };
  api.write('POST', '/accounting/connection', finishing, async ({ db }, { state }, prepared, caller) => {
    const startedBy = await spendToken({ db, secrets }, ACCOUNTING, readState(state).proof);
    if (startedBy !== caller.accountId) throw invalid('This sign-in has been used or has expired. Try again');
  });

  const ending = {
    permission,
    summary: 'Disconnect QuickBooks',
    reply: z.object({ revoked: z.boolean() }),
    secretReply: true,
    after: async ({ value: { sealedTokens } }) => ({
      revoked: !sealedTokens || Boolean(await connections?.revoke(sealedTokens)),
    }),
  };
  api.write('DELETE', '/accounting/connection', ending, async (tx) => ({ sealedTokens: await endConnection(tx) }));
}

export default function accountingRoutes(api, app) {
  const { quickBooks, pushReplyMs } = app.settings;
  const adapter = quickBooks.clientId && quickBooks.clientSecret ? quickBooksOnline(quickBooks) : null;
  const connections = adapter && createConnections(app, adapter);
  const pushes = createPushes(app, connections);
  connectionRoutes(api, app, adapter, connections);
  repeat(app, MINUTE, pushes.resume);
  if (connections) repeat(app, 12 * HOUR, connections.renewIdle);

  api.action(pushInvoice, {
    reply: recordShape('invoices').extend({ error: z.string().nullable() }),
    async after({ value }) {
      await Promise.race([pushes.push(value), sleep(pushReplyMs, null, { ref: false })]);
      const invoice = await needRow(app.db, value.companyId, 'invoices', value.id);
      return { ...invoice, error: invoice.syncError };
    },
  });
}
