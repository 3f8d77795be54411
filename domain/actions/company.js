import { z } from 'zod';
import { invalid } from '../errors.js';
import { ROLES } from '../permissions.js';
import { choice, email, flag, name, optional, text } from '../shapes.js';
import { defineAction, defineUpdate } from './define.js';

export const updateCompany = defineUpdate({
  table: 'companies',
  permission: 'setup.manage',
  fields: { name, address: optional(text(500)) },
});

export const updateUser = defineUpdate({
  table: 'users',
  permission: 'users.manage',
  fields: { name, role: choice(ROLES), active: flag },
  check(records) {
    const admins = records.by('users', 'role', 'admin').filter((user) => user.active && user.authSubject);
    if (!admins.length) throw invalid('A company needs one active Admin. Make someone else Admin first', 'role');
  },
});

/** The server adds the link. Inviting someone again before they join replaces their link. */
export const inviteUser = defineAction({
  route: 'POST /users/invite',
  status: 201,
  permission: 'users.manage',
  summary: 'Invite someone by e-mail address',
  shape: z.object({ email, role: choice(ROLES) }),
  describe: (records, input) => `Invite ${input.email}`,
  apply(records, input, act) {
    const [known] = records.by('users', 'email', input.email);
    if (known?.authSubject) throw invalid('That person is already in your company', 'email');
    const fields = { ...input, active: true };
    if (known) return { user: records.patch('users', known.id, fields) };
    return { user: records.add('users', { ...fields, id: act.newId('user'), name: input.email }) };
  },
});
