import { changePasswordShape, resetPasswordShape } from '../../domain/accounts.js';
import { attemptLimiter } from '../crud/attempts.js';
import { accountById, changePassword, resetByToken } from '../crud/passwords.js';
import { guessLimits } from './auth.js';

export default function passwordRoutes(api, app) {
  const { db } = app;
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

  const resetting = { permission: 'anyone', summary: 'Set a password with an e-mailed link', body: resetPasswordShape };
  api.route('POST', '/auth/reset-password', resetting, async (request) => {
    await limited({ [`reset ${request.ip}`]: 20 }, () => resetByToken(app, request.body));
    return {};
  });
}
