import { AggregateField, type Query } from 'firebase-admin/firestore';
import { CONTACT_TYPES } from '../../../domain/model/timeline';
import type { DateRange } from '../../../domain/reports/range';
import { ANSWERED_OUTCOMES, type WorkFigure } from '../../../domain/team/figures';
import type { WorkspaceData } from '../core/workspaceData';

// Firestore counts and sums from its indexes, for one read per 1,000 entries, so no lead is fetched.

export async function countOf<T>(query: Query<T>): Promise<number> {
  return (await query.count().get()).data().count;
}

export function waitingLeads(data: WorkspaceData) {
  return data.leads.where('deletedAt', '==', null).where('openEnquiryAt', '>=', new Date(0));
}

export function overdueLeads(data: WorkspaceData, now: number) {
  return data.leads.where('deletedAt', '==', null).where('openFollowUpAt', '<=', new Date(now));
}

/** The entries behind one of a member's figures, newest first. */
export function entriesBehind(
  data: WorkspaceData,
  memberId: string,
  figure: WorkFigure,
  { from, until }: DateRange,
) {
  const entries = data.activities
    .where('byMemberId', '==', memberId)
    .where('at', '>=', new Date(from))
    .where('at', '<', new Date(until))
    .orderBy('at', 'desc');
  switch (figure) {
    case 'calls':
      return entries.where('type', '==', 'call');
    case 'answered':
      return entries.where('type', '==', 'call').where('outcome', 'in', ANSWERED_OUTCOMES);
    case 'meetings':
      return entries.where('type', '==', 'meeting');
    case 'contacts':
      return entries.where('type', 'in', CONTACT_TYPES);
  }
}

/** By who won them, whoever owns the leads now. */
export async function sumWins(data: WorkspaceData, memberId: string, { from, until }: DateRange) {
  const wins = await data.leads
    .where('wonById', '==', memberId)
    .where('deletedAt', '==', null)
    .where('wonAt', '>=', new Date(from))
    .where('wonAt', '<', new Date(until))
    .aggregate({ won: AggregateField.count(), wonValue: AggregateField.sum('dealValue') })
    .get();
  return wins.data();
}
