import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf } from '../refusal';
import { idSchema, textSchema } from '../schemas';

/** The messages live in the workspace's document, and each must fit in a link. */
export const QUICK_MESSAGE_LIMITS = { count: 30, name: 60, subject: 150, body: 1000 } as const;

export const MESSAGE_CHANNELS = ['whatsapp', 'email'] as const;

export type QuickMessageRefusal = 'tooMany' | 'unknownPlaceholder';
export const refuseQuickMessage = refusalsOf<QuickMessageRefusal>('quickMessages');

/** Its subject and body are stored templates. */
export const quickMessageSchema = z.object({
  id: idSchema,
  name: textSchema(QUICK_MESSAGE_LIMITS.name),
  channel: z.enum(MESSAGE_CHANNELS),
  subject: textSchema(QUICK_MESSAGE_LIMITS.subject).nullable(),
  body: textSchema(QUICK_MESSAGE_LIMITS.body),
});

const call = callsOf('quickMessages');

/** Adds the message, or replaces the one with that id. */
export const saveQuickMessage = call('saveQuickMessage', quickMessageSchema).returning();

export const deleteQuickMessage = call(
  'deleteQuickMessage',
  z.object({ id: idSchema }),
).returning();
