import type { LeadEdit, Op } from './op';
import { idUndoneBy, targetOf } from './target';

interface Edit<Values> {
  before: Values;
  after: Values;
}

/**
 * `later` was made on top of `failed`, which the server has not taken. Where both set the same
 * thing, `later` now starts from where `failed` did, and `failed` gives that thing up. So a
 * member's last word stands. `failed` comes back null if nothing of it is left.
 */
export function withLastWord<T extends Op>(failed: T, later: T): { failed: T | null; later: T } {
  const [left, rebased] = payloadsOf(failed, later) ?? [];
  if (!rebased) return { failed, later };
  return {
    failed: left ? { ...failed, payload: left } : null,
    later: { ...later, payload: rebased },
  };
}

type Payloads = [left: Op['payload'] | null, rebased: Op['payload']];

function payloadsOf(failed: Op, later: Op): Payloads | undefined {
  if (idUndoneBy(later) === failed.id) return [null, later.payload];
  if (targetOf(failed) !== targetOf(later)) return undefined;

  if (failed.op === 'moveLead' && later.op === 'moveLead')
    return [null, { ...later.payload, fromStageId: failed.payload.fromStageId }];
  if (failed.op === 'reassignLead' && later.op === 'reassignLead')
    return [null, { ...later.payload, fromOwnerId: failed.payload.fromOwnerId }];
  if (failed.op === 'correctWonDate' && later.op === 'correctWonDate')
    return [null, { ...later.payload, fromWonAt: failed.payload.fromWonAt }];
  if (failed.op === 'reassignTask' && later.op === 'reassignTask')
    return [null, { ...later.payload, fromAssigneeId: failed.payload.fromAssigneeId }];
  if (failed.op === 'markOccasion' && later.op === 'markOccasion') return [null, later.payload];

  if (failed.op === 'editLead' && later.op === 'editLead') {
    const { left, rebased } = splitLeadEdits(failed.payload, later.payload);
    return [left && { ...failed.payload, ...left }, { ...later.payload, ...rebased }];
  }
  if (failed.op === 'editTask' && later.op === 'editTask') {
    const { left, rebased } = splitEdits(failed.payload, later.payload);
    return [left && { ...failed.payload, ...left }, { ...later.payload, ...rebased }];
  }
  if (failed.op === 'editActivity' && later.op === 'editActivity') {
    const { leadId, activityId } = failed.payload;
    const left = fieldsWhere(failed.payload, field => !(field in later.payload));
    return [Object.keys(left).length > 0 ? { ...left, leadId, activityId } : null, later.payload];
  }
  return undefined;
}

function splitEdits<Values extends object>(failed: Edit<Values>, later: Edit<Values>) {
  const isShared = (field: string) => field in later.after;
  const isLeft = (field: string) => !isShared(field);
  const after = fieldsWhere(failed.after, isLeft);
  return {
    left:
      Object.keys(after).length > 0 ? { before: fieldsWhere(failed.before, isLeft), after } : null,
    rebased: { before: { ...later.before, ...fieldsWhere(failed.before, isShared) } },
  };
}

function splitLeadEdits(failed: Edit<LeadEdit>, later: Edit<LeadEdit>) {
  const standard = splitEdits(standardPartOf(failed), standardPartOf(later));
  const custom = splitEdits(customPartOf(failed), customPartOf(later));
  const left = custom.left && {
    before: { ...standard.left?.before, custom: custom.left.before },
    after: { ...standard.left?.after, custom: custom.left.after },
  };
  return {
    left: left ?? standard.left,
    rebased: { before: { ...standard.rebased.before, custom: custom.rebased.before } },
  };
}

function standardPartOf({ before, after }: Edit<LeadEdit>): Edit<LeadEdit> {
  const isStandard = (field: string) => field !== 'custom';
  return { before: fieldsWhere(before, isStandard), after: fieldsWhere(after, isStandard) };
}

function customPartOf({ before, after }: Edit<LeadEdit>) {
  return { before: before.custom ?? {}, after: after.custom ?? {} };
}

/** For values whose fields are all optional. */
function fieldsWhere<Values extends object>(values: Values, isKept: (field: string) => boolean) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => isKept(field))) as Values;
}
