import { acceptInviteShape, signInShape, signUpShape } from '../../domain/accounts.js';
import { unauthenticated } from '../../domain/errors.js';
import { checkPassword, createAccount, hashPassword, userOf } from '../crud/accounts.js';
import { attemptLimiter } from '../crud/attempts.js';
import { acceptInvitation, findInvitation } from '../crud/invitations.js';
import { endSession, rotateSession, SESSION_DAYS, startPasswordSession, startSession } from '../crud/sessions.js';
import { refreshBody, signedIn } from '../schemas/auth.js';

const COOKIE = 'yard_refresh';
const COOKIE_PATH = '/auth';

// Another site's page cannot send this header without asking first, so it cannot make use of the cookie.
const isWebApp = (request) => request.headers['x-client'] === 'web';

/** The reply of every way to sign in. The web app's refresh token goes in a cookie, out of its scripts' reach. */
export async function sessionReply(request, reply, session) {
  const { db, tokens, settings } = request.server;
  const user = await userOf(db, session.accountId);
  if (!user.active) throw unauthenticated('This account has been deactivated. Ask your Admin');
  const accessToken = await tokens.accessToken(session);
  const refreshToken = tokens.refreshToken(session);
  reply.header('cache-control', 'no-store');
  if (!isWebApp(request)) return { accessToken, refreshToken, user };
  const secure = settings.publicUrl.startsWith('https:');
  const maxAge = SESSION_DAYS * 24 * 60 * 60;
  reply.setCookie(COOKIE, refreshToken, { path: COOKIE_PATH, httpOnly: true, sameSite: 'strict', secure, maxAge });
  return { accessToken, user };
}

/** The limits on guessing one person's password: from one address, from anywhere, and of anyone's from one address. */
export const guessLimits = (request, email) => ({
  [`${email} ${request.ip}`]: 10,
  [request.ip]: 200,
  [email]: 100,
});

export default function authRoutes(api, app) {
  const { db, tokens } = app;
  const limited = attemptLimiter(app);
  const post = (path, description, handler) =>
    api.route('POST', `/auth/${path}`, { permission: 'anyone', reply: signedIn, ...description }, handler);
  const signIn = async (request, reply, accountId) => sessionReply(request, reply, await startSession(db, accountId));

  function presentedToken(request) {
    const token = isWebApp(request) ? request.cookies[COOKIE] : request.body.refreshToken;
    return token && tokens.readRefreshToken(token);
  }

  post('sign-up', { summary: 'Make an account', body: signUpShape, status: 201 }, async (request, reply) => {
    const { password, ...person } = request.body;
    const account = await createAccount(db, { ...person, passwordHash: await hashPassword(password) });
    return signIn(request, reply, account.id);
  });

  post('sign-in', { summary: 'Sign in with a password', body: signInShape }, async (request, reply) => {
    const account = await limited(guessLimits(request, request.body.email), () => checkPassword(db, request.body));
    return sessionReply(request, reply, await startPasswordSession(db, account));
  });

  post('accept-invite', { summary: 'Join a company', body: acceptInviteShape }, async (request, reply) => {
    const invitation = await findInvitation(app, request.body.token);
    const accept = () => acceptInvitation(app, invitation, request.body);
    return signIn(request, reply, await limited(guessLimits(request, invitation.email), accept));
  });

  post('refresh', { summary: 'Trade a refresh token for new tokens', body: refreshBody }, async (request, reply) => {
    const presented = presentedToken(request);
    if (!presented) throw unauthenticated();
    return sessionReply(request, reply, await rotateSession(db, presented));
  });

  post('sign-out', { summary: 'End a sign-in', body: refreshBody, reply: undefined }, async (request, reply) => {
    const presented = presentedToken(request);
    if (presented) await endSession(db, presented.id);
    if (isWebApp(request)) reply.clearCookie(COOKIE, { path: COOKIE_PATH });
    return {};
  });
}
