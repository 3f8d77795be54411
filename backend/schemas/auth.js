import { z } from 'zod';
import { optional, text } from '../../domain/shapes.js';
import { recordShape } from './common.js';

export const refreshBody = z.object({ refreshToken: optional(text(500)) });

export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: recordShape('users').partial(),
});
