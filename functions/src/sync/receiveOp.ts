import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { oversees } from '../../../domain/access';
import type { Member } from '../../../domain/model/member';
import type { Op } from '../../../domain/ops/op';
import type { OpOutcome } from '../../../domain/ops/outcome';
import { Refusal, refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { isOutage } from '../core/outage';
import { redirectedOp } from '../people/merges';
import { stopClosedEnrolments } from '../sequences/stop';
import type { Services } from '../services';
import { takeBack } from '../triggers/takeBack';
import { alertAboutOp } from './alertAboutOp';
import { commitOnServer } from './commitOnServer';
import { receiptsOf } from './receipts';

/** Work on a lead that has since been merged into another goes to that one. */
export async function receiveOp(services: Services, caller: Caller, op: Op): Promise<OpOutcome> {
  if (op.workspaceId !== caller.data.id) throw refuse('notMember');
  try {
    return await settle(services, caller, op);
  } catch (error) {
    const isLeadGone = error instanceof Refusal && error.reason.code === 'leadGone';
    const redirected = isLeadGone ? await redirectedOp(caller.data, op) : op;
    if (redirected === op) throw error;
    return settle(services, caller, redirected);
  }
}

/**
 * Applies an op, and does what follows from it. Under an id that was used before it does
 * nothing, unless it is the very same op and the first call was cut off before its end.
 */
async function settle(services: Services, caller: Caller, op: Op): Promise<OpOutcome> {
  const { data } = caller;
  const digest = derivedId(JSON.stringify(op));
  const { member, outcome, unfinished } = await commitOnServer(services, caller, op, digest);
  if (unfinished === digest) {
    await followThrough(services, { ...caller, member }, op, outcome).catch(error => {
      if (isOutage(error)) throw error;
      // The op itself is saved, and its sender must not be told otherwise.
      logger.error(`What follows from the op ${op.id} failed`, error);
    });
    await receiptsOf(data, member.id).doc(op.id).update({ unfinished: FieldValue.delete() });
  }
  return visibleTo(member, outcome);
}

/** Each step is safe to repeat. */
async function followThrough(services: Services, caller: Caller, op: Op, outcome: OpOutcome) {
  const { data } = caller;
  if (op.op === 'undoMove')
    await takeBack(services, data, op.payload.leadId, op.payload.stageChangeId);
  if (op.op === 'editLead') {
    const { leadId, before, after, undoes } = op.payload;
    if (after.status === 'lost') await stopClosedEnrolments(services, data, [leadId], op.id);
    if (before.status === 'lost' && undoes) await takeBack(services, data, leadId, undoes);
  }
  await alertAboutOp(services, caller, op, outcome);
}

/** The reply holds nothing of a lead or a task that is not the sender's to see. */
function visibleTo(member: Member, outcome: OpOutcome): OpOutcome {
  const { lead, activity, stageChange, movedTasks, task, ...rest } = outcome;
  const seesLead = lead && oversees(member, lead.ownerId);
  const seesTask = task && (oversees(member, task.assigneeId) || task.createdById === member.id);
  return {
    ...rest,
    ...(seesLead && { lead, activity, stageChange, movedTasks }),
    ...(seesTask && { task }),
  };
}
