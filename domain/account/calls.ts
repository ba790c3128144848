import { z } from 'zod';
import { callsOf } from '../call';
import type { Invitation } from '../members/invite';
import { LANGUAGES } from '../model/member';
import { idSchema, textSchema } from '../schemas';
import { codeSchema, emailSchema, newPasswordSchema } from './credentials';

export const CURRENCIES = ['INR', 'USD', 'AED', 'EUR', 'GBP', 'SGD', 'AUD', 'CAD'] as const;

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

/**
 * Trades a code for a custom token, and makes the account if there is none. An
 * unproved account is only reported, and the code left unspent, until the caller
 * either keeps it, with a new password, or disowns it.
 */
export const redeemCode = call(
  'redeemCode',
  z
    .object({
      email: emailSchema,
      code: codeSchema,
      newPassword: newPasswordSchema.optional(),
      ifUnproved: z.enum(['report', 'keep', 'disown']).default('report'),
    })
    .refine(input => input.ifUnproved !== 'keep' || input.newPassword, { path: ['newPassword'] }),
).returning<{ token: string } | { unproved: UnprovedAccount }>();

/** Proves the signed-in caller's own address, and keeps their password. The token is a fresh sign-in. */
export const proveAddress = call('proveAddress', z.object({ code: codeSchema })).returning<{
  token: string;
}>();

export interface Account {
  email: string;
  hasPassword: boolean;
  isProved: boolean;
  isInvited: boolean;
  /** Empty until the address is proved: only its owner may learn who invited it. */
  invitations: Invitation[];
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
  newcomerSchema.extend({ name: textSchema(MAX_NAME), currency: z.enum(CURRENCIES) }),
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
