import { z } from 'zod';
import { oversees } from '../access';
import type { Member } from '../model/member';
import { MAX_TASK_TITLE } from '../model/task';
import { idSchema, textSchema } from '../schemas';

export const TRIGGER_ACTIONS = ['createTask', 'enrolSequence', 'notify', 'webhook'] as const;

export const TRIGGER_LIMITS = { triggers: 100, dueInDays: 365 } as const;

/** Recipients that depend on the lead. Any other recipient is a member's id. */
export const RELATIVE_RECIPIENTS = ['owner', 'manager'] as const;

function triggerThat<Action extends (typeof TRIGGER_ACTIONS)[number], Params extends z.ZodRawShape>(
  action: Action,
  params: Params,
) {
  return z.object({
    id: idSchema,
    onStageId: idSchema,
    action: z.literal(action),
    params: z.object(params),
  });
}

export const triggerSchema = z.discriminatedUnion('action', [
  triggerThat('createTask', {
    /** A stored template. */
    title: textSchema(MAX_TASK_TITLE),
    dueInDays: z.int().min(0).max(TRIGGER_LIMITS.dueInDays),
    recipient: idSchema,
  }),
  triggerThat('enrolSequence', { sequenceId: idSchema }),
  triggerThat('notify', { recipient: idSchema }),
  triggerThat('webhook', { webhookId: idSchema }),
]);
export type Trigger = z.infer<typeof triggerSchema>;

export function isRelative(recipient: string): recipient is (typeof RELATIVE_RECIPIENTS)[number] {
  return RELATIVE_RECIPIENTS.some(each => each === recipient);
}

/** The id of the sequence or webhook that a trigger needs, if it needs one. */
export function targetIdOf({ action, params }: Trigger): string | null {
  if (action === 'enrolSequence') return params.sequenceId;
  return action === 'webhook' ? params.webhookId : null;
}

/** The lead's owner stands in for a recipient who has gone, or who may not see the lead. */
export function recipientOrOwner(wanted: Member | undefined, owner: Member): Member {
  return wanted?.active && oversees(wanted, owner.id) ? wanted : owner;
}
