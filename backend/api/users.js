import { z } from 'zod';
import { inviteUser, updateUser } from '../../domain/actions/company.js';
import { findProvider } from '../crud/companyLogin.js';
import { issueInvitation } from '../crud/invitations.js';
import { endSessionsOf } from '../crud/sessions.js';
import { recordShape } from '../schemas/common.js';
import { invitationMail } from '../services/accountMail.js';

export default function userRoutes(api, { secrets, settings, outbox }) {
  api.records('users', { orderBy: ['name', 'id'] });
  api.action(updateUser, {
    async work(tx, input) {
      const user = await tx.perform(updateUser, input);
      // Otherwise reactivating someone would also let their lost phone back in.
      if (!user.active && user.authSubject) await endSessionsOf(tx.db, user.authSubject);
      return user;
    },
  });
  api.action(inviteUser, {
    secretReply: true,
    reply: z.object({ user: recordShape('users'), inviteToken: z.string(), inviteUrl: z.url(), isMailed: z.boolean() }),
    async work(tx, input) {
      const { user } = await tx.perform(inviteUser, input);
      const inviteToken = await issueInvitation(tx, secrets, user.id);
      const inviteUrl = `${settings.publicUrl}/app/invite?token=${inviteToken}`;
      if (outbox.enabled) {
        const { loginName } = (await findProvider(tx.db, { companyId: tx.companyId })) ?? {};
        const { company } = tx.records;
        await outbox.queue(tx, invitationMail({ company, inviter: tx.user, email: user.email, inviteUrl, loginName }));
      }
      return { user, inviteToken, inviteUrl, isMailed: outbox.enabled };
    },
  });
}
