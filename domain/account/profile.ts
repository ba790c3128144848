import { z } from 'zod';
import { readPhone } from '../readers/phone';
import { refusalsOf } from '../refusal';
import { createWorkspace } from './calls';

/** What a member types about themselves. A blank phone becomes null. */
export const profileSchema = createWorkspace.input
  .pick({ displayName: true, timeZone: true })
  .extend({
    phone: z
      .string()
      .trim()
      .refine(text => text === '' || readPhone(text) !== null)
      .transform(readPhone),
  });

export type AccountRefusal = 'offline';

export const refuseAccount = refusalsOf<AccountRefusal>('account');
