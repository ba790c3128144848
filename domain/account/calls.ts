import { z } from 'zod';
import { callsOf } from '../call';
import type { Invitation } from '../members/invite';
import { LANGUAGES } from '../model/member';
import { idSchema, textSchema } from '../schemas';
import { codeSchema, emailSchema, newPasswordSchema } from './credentials';

export const CURRENCIES = ['INR', 'USD', 'AED', 'EUR', 'GBP', 'SGD', 'AUD', 'CAD'] as const;

export const TRADES = ['property', 'insurance', 'marketing', 'b2b', 'none'] as const;
export type Trade = (typeof TRADES)[number];

/** firestore.rules holds a member's name to the same limit. */
const MAX_NAME = 80;

const call = callsOf('account');

/** Mails a code to any address, so the reply says nothing of who has an account. */
export const requestCode = call(
  'requestCode',
  z.object({ email: emailSchema, language: z.enum(LANGUAGES) }),
).returning();

/** An account that was made with a password, by someone who never proved its address. */
export interface UnprovedAccount {
  workspaceName: string | null;
}

/** What the caller must settle before a code signs them in. The code stays unspent meanwhile. */
export type CodeQuestion = { unproved: UnprovedAccount } | { isUnknown: true };

/**
 * Trades a code for a custom token, and makes the account if there is none, unless told
 * to report that. The caller either keeps an unproved account, with a new password, or disowns it.
 */
export const redeemCode = call(
  'redeemCode',
  z
    .object({
      email: emailSchema,
      code: codeSchema,
      newPassword: newPasswordSchema.optional(),
      ifUnproved: z.enum(['report', 'keep', 'disown']).default('report'),
      ifUnknown: z.enum(['create', 'report']).default('create'),
    })
    .refine(input => input.ifUnproved !== 'keep' || input.newPassword, { path: ['newPassword'] }),
).returning<{ token: string } | CodeQuestion>();

/** Proves the signed-in caller's own address, and keeps their password. The token is a fresh sign-in. */
export const proveAddress = call('proveAddress', z.object({ code: codeSchema })).returning<{
  token: string;
}>();

/** Replaces an address that was never proved. Needs a fresh sign-in, and the token is another. */
export const correctAddress = call('correctAddress', z.object({ email: emailSchema })).returning<{
  token: string;
}>();

/** Shuts out, at once, every sign-in older than the caller's own, which must be fresh. */
export const endEarlierSignIns = call('endEarlierSignIns', z.object({})).returning();

/** Why a user is no longer in their last workspace, unless they left it themselves. */
export interface Farewell {
  workspaceName: string;
  cause: 'removed' | 'deleted';
}

export interface Account {
  email: string;
  hasPassword: boolean;
  isProved: boolean;
  isInvited: boolean;
  /** Empty until the address is proved: only its owner may learn who invited it. */
  invitations: Invitation[];
  farewell: Farewell | null;
}

export const readAccount = call('readAccount', z.object({})).returning<Account>();

const newcomerSchema = z.object({
  displayName: textSchema(MAX_NAME),
  timeZone: textSchema(64),
  language: z.enum(LANGUAGES),
});

/** Makes the caller the Admin of a new workspace. A caller who has one gets that one back. */
export const createWorkspace = call(
  'createWorkspace',
  newcomerSchema.extend({
    name: textSchema(MAX_NAME),
    currency: z.enum(CURRENCIES),
    trade: z.enum(TRADES).default('none'),
  }),
).returning<{ workspaceId: string }>();

export const joinWorkspace = call(
  'joinWorkspace',
  newcomerSchema.extend({ workspaceId: idSchema }),
).returning();

export const renameWorkspace = call(
  'renameWorkspace',
  z.object({ name: textSchema(MAX_NAME) }),
).returning();

/** Needs a sign-in from the last few minutes. */
export const deleteWorkspace = call(
  'deleteWorkspace',
  z.object({ workspaceId: idSchema }),
).returning();

/** Needs a sign-in from the last few minutes. A workspace's only member takes it with them. */
export const deleteAccount = call('deleteAccount', z.object({})).returning();
