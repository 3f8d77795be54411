import { z } from 'zod';
import { choice, optional, text } from './shapes.js';

export const PHONE_RETURN_URL = 'transloadyard://return';

/** The screen from which each visit to an outside provider leaves. On the web the browser is sent back to it. */
export const VISIT_PATHS = {
  signIn: 'company-login',
  link: 'ways-in',
  accounting: 'accounting',
};

const device = choice(['phone', 'web']);
const providerAnswer = { code: text(4000), state: text(1000) };

export const loginName = text(40)
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]+[a-z0-9]$/, 'Use 3 or more letters, digits and hyphens, like prairie-transload');

const issuer = text(500).regex(/^https?:\/\/[^\s?#@]+$/, 'Enter an address like https://login.example.com');

export const companyLoginShape = z.object({
  loginName,
  issuer,
  clientId: text(500),
  clientSecret: optional(text(500)),
});

export const startLinkShape = z.object({
  device,
  codeChallenge: text(43).regex(/^[\w-]{43}$/, 'Give an S256 challenge'),
});
export const startLoginShape = startLinkShape.extend({ loginName });
export const finishLoginShape = z.object({ ...providerAnswer, codeVerifier: text(128), iss: optional(text(500)) });

export const startAccountingShape = z.object({ device });
export const finishAccountingShape = z.object({ ...providerAnswer, booksId: text(64) });
export const accountingChoicesShape = z.object({ incomeAccountId: optional(text(64)), taxCode: optional(text(64)) });
