import { z } from 'zod';
import { emailSchema } from '../account/credentials';
import { callsOf } from '../call';
import { ROLES } from '../model/member';
import { idSchema } from '../schemas';
import { MAX_INVITES_AT_ONCE } from './invite';

const MAX_HEIRS = 200;

const call = callsOf('members');

/** Only an Agent has a manager. */
const positionSchema = z
  .object({ role: z.enum(ROLES), managerId: idSchema.nullable() })
  .refine(({ role, managerId }) => role === 'agent' || managerId === null, { path: ['managerId'] });

export type Position = z.infer<typeof positionSchema>;

export interface UnsentInvite {
  email: string;
  reason: 'alreadyMember' | 'capReached' | 'mailFailed';
}

/** False until one of the workspace's Admins has proved their address. */
export const readMayInvite = call('readMayInvite', z.object({})).returning<boolean>();

export const sendInvites = call(
  'sendInvites',
  positionSchema.safeExtend({ emails: z.array(emailSchema).min(1).max(MAX_INVITES_AT_ONCE) }),
).returning<{ unsent: UnsentInvite[] }>();

/** Mails an invite again, and renews its time. */
export const resendInvite = call('resendInvite', z.object({ inviteId: idSchema })).returning();

export const revokeInvite = call('revokeInvite', z.object({ inviteId: idSchema })).returning();

/** `opened` is the position that the form showed. A save over a colleague's change is refused. */
export const changePosition = call(
  'changePosition',
  positionSchema.safeExtend({ memberId: idSchema, opened: positionSchema.nullish() }),
).returning();

/** Ends a member's access and shares their work among the heirs. Calling it again moves what is left. */
export const deactivateMember = call(
  'deactivateMember',
  z.object({ memberId: idSchema, heirIds: z.array(idSchema).min(1).max(MAX_HEIRS) }),
).returning();

export const leaveWorkspace = call('leaveWorkspace', z.object({})).returning();
