import { z } from 'zod';
import { optional, text } from '../../domain/shapes.js';

export const visitStarted = z.object({ authorizationUrl: z.url(), state: z.string() });

export const providerAnswer = {
  state: text(1000),
  code: optional(text(4000)),
  iss: optional(text(500)),
  realmId: optional(text(64)),
  error: optional(text(200)),
};

export const companyLoginReply = z.object({
  redirectUri: z.url(),
  provider: z
    .object({ loginName: z.string(), issuer: z.url(), clientId: z.string(), hasSecret: z.boolean() })
    .nullable(),
});

export const waysInReply = z.object({
  hasPassword: z.boolean(),
  companyLogin: z.object({ loginName: z.string(), isLinked: z.boolean() }).nullable(),
});

export const accountingReply = z.object({
  isAvailable: z.boolean(),
  isStandIn: z.boolean(),
  connection: z
    .object({
      booksName: z.string(),
      needsReconnect: z.boolean(),
      incomeAccounts: z.array(z.object({ id: z.string(), name: z.string() })),
      incomeAccountId: z.string().nullable(),
      taxCode: z.string().nullable(),
    })
    .nullable(),
});
