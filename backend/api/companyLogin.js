import { companyLoginShape, finishLoginShape, startLinkShape, startLoginShape } from '../../domain/connections.js';
import { invalid } from '../../domain/errors.js';
import {
  accountIdFor,
  companyLoginOf,
  findProvider,
  linkIdentity,
  removeProvider,
  saveProvider,
} from '../crud/companyLogin.js';
import { accountById } from '../crud/passwords.js';
import { startSession } from '../crud/sessions.js';
import { signedIn } from '../schemas/auth.js';
import { companyLoginReply, providerAnswer, visitStarted, waysInReply } from '../schemas/connections.js';
import { createCompanyLogin } from '../services/companyLogin/index.js';
import { onwardUrl, returnUrlFor } from '../services/providerReturn.js';
import { sessionReply } from './auth.js';

function setupRoutes(api, { settings }, companyLogin) {
  const permission = 'connections.manage';
  const reply = companyLoginReply;

  async function setupOf({ db, companyId }) {
    const saved = await findProvider(db, { companyId });
    const { loginName, issuer, clientId, sealedSecret } = saved ?? {};
    const provider = saved ? { loginName, issuer, clientId, hasSecret: Boolean(sealedSecret) } : null;
    return { redirectUri: returnUrlFor(settings, companyId), provider };
  }

  api.read('/company-login', { summary: "The company's identity provider", reply }, setupOf);

  const prepare = ({ caller }, input) => companyLogin.check(caller.companyId, input);
  const saving = {
    permission,
    summary: 'Check and save the identity provider',
    body: companyLoginShape,
    reply,
    prepare,
  };
  api.write('PUT', '/company-login', saving, async (tx, input, provider) => {
    await saveProvider(tx, provider);
    return setupOf(tx);
  });

  api.write('DELETE', '/company-login', { permission, summary: 'Turn company login off', reply }, async (tx) => {
    await removeProvider(tx);
    return setupOf(tx);
  });
}

export default function companyLoginRoutes(api, app) {
  const { db, settings } = app;
  const companyLogin = createCompanyLogin(app);
  setupRoutes(api, app, companyLogin);

  const post = (path, permission, description, handler) =>
    api.route('POST', `/auth/${path}`, { permission, ...description }, handler);

  post(
    'sso/start',
    'anyone',
    { summary: 'Begin a company login', body: startLoginShape, reply: visitStarted },
    async ({ body }) => {
      const provider = await findProvider(db, { loginName: body.loginName });
      if (!provider) throw invalid('No company signs in with that name. Ask your Admin', 'loginName');
      return companyLogin.start(provider, body);
    },
  );

  post(
    'sso',
    'anyone',
    { summary: "Sign in with the provider's code", body: finishLoginShape, reply: signedIn },
    async (request, reply) => {
      const accountId = await accountIdFor(app, await companyLogin.finish(request.body));
      return sessionReply(request, reply, await startSession(db, accountId));
    },
  );

  post(
    'sso/link/start',
    'signedIn',
    { summary: 'Begin linking a work account', body: startLinkShape, reply: visitStarted },
    async ({ body, caller }) => {
      const provider = caller.companyId && (await findProvider(db, { companyId: caller.companyId }));
      if (!provider) throw invalid('Your company has no company login');
      return companyLogin.start(provider, { ...body, accountId: caller.accountId });
    },
  );

  post(
    'sso/link',
    'signedIn',
    { summary: 'Link a work account to your own', body: finishLoginShape },
    async ({ body, caller }) => {
      await linkIdentity(db, await companyLogin.finish(body, caller.accountId), caller.accountId);
      return {};
    },
  );

  api.route(
    'GET',
    '/auth/ways-in',
    { permission: 'signedIn', summary: 'How you can sign in', reply: waysInReply },
    async ({ caller }) => ({
      hasPassword: Boolean((await accountById(db, caller.accountId)).passwordHash),
      companyLogin: await companyLoginOf(db, caller.companyId, caller.accountId),
    }),
  );

  const returning = {
    permission: 'anyone',
    summary: "Pass a provider's answer on to the app",
    query: providerAnswer,
    status: 302,
  };
  api.route('GET', '/auth/return/:id', returning, ({ params, query }, reply) =>
    reply.redirect(onwardUrl(settings, params.id, query)),
  );
}
