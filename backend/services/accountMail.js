import { INVITATION_DAYS } from '../crud/invitations.js';
import { issueResetToken } from '../crud/passwords.js';

export function invitationMail({ company, inviter, email, inviteUrl, loginName }) {
  const paragraphs = [
    `${inviter.name} has invited you to join ${company.name} on Transload Yard.`,
    `Open this link to choose your password. It works once, for ${INVITATION_DAYS} days.`,
    inviteUrl,
    loginName && `Or choose "Use company login" on the Sign in screen, and enter ${loginName}.`,
  ];
  const subject = `Join ${company.name} on Transload Yard`;
  return { to: email, replyTo: inviter.email, subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

/** The account is looked up only as the mail is sent, so the time that the request takes tells nothing about it. */
export const resetMail = (app) => ({
  async compose({ email }) {
    const token = await issueResetToken(app, email);
    const paragraphs = [
      'Open this link to choose a new password for Transload Yard. It works once, for one hour.',
      `${app.settings.publicUrl}/app/reset-password?token=${token}`,
      'If you did not ask for it, ignore this message. Your password has not changed.',
    ];
    return token && { to: email, subject: 'Reset your Transload Yard password', text: paragraphs.join('\n\n') };
  },
});
