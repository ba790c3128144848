import { byId, chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import {
  barTo,
  ended,
  isUnfinished,
  type Bar,
  type Enrolment,
  type StopReason,
} from '../../../domain/sequences/enrolment';
import { readAll, readExisting } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';
import { changeEnrolments, entryAbout, quietly, type EnrolmentChange } from './changeEnrolments';
import { enrolmentsIn, enrolmentsOfLead, unfinishedEnrolments } from './collections';

/** Stops every sequence that a lead is in. */
export async function stopEnrolments(
  { clock }: Services,
  data: WorkspaceData,
  leadId: string,
  reason: StopReason,
): Promise<void> {
  const unfinished = await readAll(unfinishedEnrolments(data, 'leadId', leadId));
  await changeEnrolments(data, unfinished, enrolment =>
    isUnfinished(enrolment) ? stopping(enrolment, reason, clock()) : null,
  );
}

/** Stops the sequences of those of the leads that are now won, lost or deleted. `editId` is the op that set a status of Lost. */
export async function stopClosedEnrolments(
  { clock }: Services,
  data: WorkspaceData,
  leadIds: readonly string[],
  editId: string | null = null,
): Promise<void> {
  for (const ids of chunksOf(leadIds, VALUES_PER_QUERY)) {
    const enrolments = await readAll(enrolmentsIn(data).where('leadId', 'in', ids));
    const unfinished = enrolments.filter(isUnfinished);
    const enrolledIds = unfinished.map(({ leadId }) => leadId);
    const leads = byId(await readExisting(data.leads, enrolledIds));
    await changeEnrolments(data, unfinished, enrolment => {
      const lead = leads.get(enrolment.leadId)?.data();
      const bar = lead && isUnfinished(enrolment) && barTo(lead, false);
      return bar ? stoppingAtBar(enrolment, lead, bar, clock(), editId) : null;
    });
  }
}

/**
 * Stops a lead's sequences, and keeps those that have paused from being resumed.
 * News of a reply can come late, so an enrolment that began after it goes on.
 */
export async function stopForReply(
  { clock }: Services,
  data: WorkspaceData,
  leadId: string,
  repliedAt: number,
): Promise<void> {
  await changeEnrolments(data, await readAll(enrolmentsOfLead(data, leadId)), enrolment => {
    const { enrolledAt, stopReason, stoppedByChangeId } = enrolment;
    if (enrolledAt > repliedAt) return null;
    if (isUnfinished(enrolment)) return stopping(enrolment, 'replied', clock());
    if (stopReason === 'moveUndone') return quietly(enrolment, { stopReason: 'replied' });
    return stoppedByChangeId === null ? null : quietly(enrolment, { stoppedByChangeId: null });
  });
}

export function stopping(
  enrolment: Enrolment,
  reason: StopReason,
  now: number,
  byMemberId: string | null = null,
): EnrolmentChange {
  return {
    enrolment: ended(enrolment, 'stopped', reason),
    entries: [{ ...entryAbout(enrolment, 'sequenceStopped', now), byMemberId }],
  };
}

/** It keeps the id of the move or the edit that closed the deal, so that undoing that resumes the sequence. */
export function stoppingAtBar(
  enrolment: Enrolment,
  lead: Lead,
  bar: Bar,
  now: number,
  editId: string | null = null,
) {
  const isByMove = bar === 'won' || (bar === 'lost' && lead.lostAt !== null);
  const stoppedByChangeId = isByMove ? lead.lastStageChangeId : editId;
  return stopping({ ...enrolment, stoppedByChangeId }, bar, now);
}
