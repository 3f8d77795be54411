import { z } from 'zod';
import { isTimeZone } from './calendar.js';
import { email, name, text } from './shapes.js';

export const MIN_PASSWORD_LENGTH = 10;

export const typedPassword = z.string('Required').min(1, 'Required').max(200, 'Use at most 200 characters');
export const newPassword = typedPassword.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

export const signUpShape = z.object({ name, email, password: newPassword });
export const signInShape = z.object({ email, password: typedPassword });
export const acceptInviteShape = z.object({ token: text(), name, password: newPassword });

export const newCompanyShape = z.object({
  name,
  timezone: text(64).refine(isTimeZone, 'Choose a time zone, like America/Chicago'),
  currency: text()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use a three-letter code, like USD'),
});

export const changePasswordShape = z.object({ currentPassword: typedPassword, password: newPassword });
export const forgotPasswordShape = z.object({ email });
export const resetPasswordShape = z.object({ token: text(), password: newPassword });
