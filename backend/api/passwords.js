import { changePasswordShape, forgotPasswordShape, resetPasswordShape } from '../../domain/accounts.js';
import { invalid } from '../../domain/errors.js';
import { attemptLimiter } from '../crud/attempts.js';
import { accountById, changePassword, resetByToken } from '../crud/passwords.js';
import { resetMail } from '../services/accountMail.js';
import { guessLimits } from './auth.js';

export default function passwordRoutes(api, app) {
  const { db, outbox } = app;
  const limited = attemptLimiter(app);

  const changing = { permission: 'signedIn', summary: 'Change your password', body: changePasswordShape };
  api.route('POST', '/auth/change-password', changing, async (request) => {
    const { accountId, sessionId } = request.caller;
    const account = await accountById(db, accountId);
    await limited(guessLimits(request, account.email ?? accountId), () =>
      changePassword(db, { account, sessionId }, request.body),
    );
    return {};
  });

  outbox.define('password reset', resetMail(app));
  const asking = { permission: 'anyone', summary: 'Ask for a password reset link', body: forgotPasswordShape };
  api.route('POST', '/auth/forgot-password', asking, async ({ body, ip }) => {
    if (!outbox.enabled) throw invalid('This server cannot send e-mail. Ask whoever runs it to reset your password');
    await limited({ [`reset mail ${ip}`]: 20, [`reset mail ${body.email}`]: 3 });
    await outbox.queueAlone(body, 'password reset');
    return {};
  });

  const resetting = { permission: 'anyone', summary: 'Set a password with an e-mailed link', body: resetPasswordShape };
  api.route('POST', '/auth/reset-password', resetting, async (request) => {
    await limited({ [`reset ${request.ip}`]: 20 }, () => resetByToken(app, request.body));
    return {};
  });
}
