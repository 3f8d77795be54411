import { randomBytes } from 'node:crypto';
import { withExistingDatabase } from '../core/database/index.js';
import { resetPassword } from '../crud/passwords.js';

/** The password is made here and not taken as an argument, which keeps it out of the shell's history. */
export default async function resetPasswordCommand(settings, [address]) {
  const email = address.trim().toLowerCase();
  const password = randomBytes(12).toString('base64url');
  await withExistingDatabase(settings, ({ db }) => resetPassword(db, { email, password }));
  console.log(
    `${email} is signed out everywhere, and can change this password in Settings.\nNew password: ${password}`,
  );
}
