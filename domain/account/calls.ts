import { z } from 'zod';
import { callsOf } from '../call';
import { LANGUAGES } from '../model/member';
import { textSchema } from '../schemas';

export const CURRENCIES = ['INR', 'USD', 'AED', 'EUR', 'GBP', 'SGD', 'AUD', 'CAD'] as const;

/** firestore.rules holds a member's name to the same limit. */
export const MAX_NAME = 80;

const call = callsOf('account');

/** Makes the caller the Admin of a new workspace. A caller who has one gets that one back. */
export const createWorkspace = call(
  'createWorkspace',
  z.object({
    name: textSchema(MAX_NAME),
    currency: z.enum(CURRENCIES),
    displayName: textSchema(MAX_NAME),
    timeZone: textSchema(64),
    language: z.enum(LANGUAGES),
  }),
).returning<{ workspaceId: string }>();
