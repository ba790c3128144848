import { revised } from '../leads/lifecycle';
import { tracesOf, tracesOfAdding } from '../leads/traces';
import { upserted } from '../lists';
import { newActivity, type Activity } from '../model/timeline';
import { refuse } from '../refusal';
import { reconcile } from './conflicts';
import { liveLead } from './needs';
import type { OpNamed } from './op';
import type { OpDocuments, OpOutcome } from './outcome';

/** Whether a member logged this entry themselves, and so may edit or remove it. */
export function isLoggedBy(activity: Activity, memberId: string): boolean {
  return activity.byMemberId === memberId && activity.event === null;
}

export function logActivity(
  { id, payload, createdAt: at }: OpNamed<'logActivity'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const lead = liveLead(documents);
  const { mentionIds: _, ...details } = payload;
  const activity = newActivity({ ...details, id, byMemberId: actorId, at });
  return { lead: revised(lead, tracesOfAdding(lead, activity), at), activity };
}

export function editActivity(
  { payload, createdAt }: OpNamed<'editActivity'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const { activity, activities } = documents;
  const { leadId, activityId: _, ...details } = payload;
  const lead = liveLead(documents);
  if (activity?.leadId !== leadId) throw refuse('activityGone');
  if (!isLoggedBy(activity, actorId)) throw refuse('notAllowed');

  const edit = { before: activity, after: details };
  const { accepted, ...verdict } = reconcile(activity, edit, documents.ownValues);
  const edited = { ...activity, ...accepted };
  const traces = activities
    ? tracesOf(lead, upserted(activities, [edited]))
    : tracesOfAdding(lead, edited);
  return { lead: revised(lead, traces, createdAt), activity: edited, ...verdict };
}

export function removeActivity(
  { payload, createdAt }: OpNamed<'removeActivity'>,
  actorId: string,
  documents: OpDocuments,
): OpOutcome {
  const { activity, activities } = documents;
  const lead = liveLead(documents);
  if (activity?.leadId !== payload.leadId) return {};
  if (!isLoggedBy(activity, actorId)) throw refuse('notAllowed');

  const remaining = activities?.filter(each => each.id !== activity.id);
  return {
    lead: revised(lead, remaining ? tracesOf(lead, remaining) : {}, createdAt),
    deletedActivityId: activity.id,
  };
}
