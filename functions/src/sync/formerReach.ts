import type { Transaction } from 'firebase-admin/firestore';
import { oversees } from '../../../domain/access';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { LATE_WORK_LIMIT, type LossOfSight } from '../../../domain/ops/checkPermission';
import type { Caller } from '../core/handlers';
import { readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** A role and a team that a member had until `endedAt`. */
interface FormerReach extends Pick<Member, 'role' | 'teamIds'> {
  id: string;
  endedAt: number;
  expiresAt: number;
}

function formerReachOf(data: WorkspaceData, memberId: string) {
  return recordsIn<FormerReach>(data.workspace, `members/${memberId}/formerReach`);
}

/** Call it in the commit that changes a member, so that what they logged offline can still arrive. */
export function recordFormerReach(
  transaction: Transaction,
  data: WorkspaceData,
  { before, after, now }: { before: Member; after: Member; now: number },
): void {
  const { role, teamIds } = before;
  const hasShrunk = role !== after.role || teamIds.some(id => !after.teamIds.includes(id));
  if (role === 'agent' || !hasShrunk) return;
  const record = formerReachOf(data, before.id).doc();
  const times = { endedAt: now, expiresAt: now + LATE_WORK_LIMIT };
  transaction.create(record, { id: record.id, role, teamIds, ...times });
}

/**
 * When a lead stopped being the caller's to see, because it changed hands or their own
 * position changed. Undefined if they see it now, or never did.
 */
export async function findLossOfSight(
  { data, member }: Caller,
  lead: Lead | undefined,
  now: number,
): Promise<LossOfSight | undefined> {
  if (!lead || oversees(member, lead.ownerId)) return undefined;
  const [departures, reaches] = await Promise.all([
    readAll(data.departures.where('leadId', '==', lead.id)),
    readAll(formerReachOf(data, member.id)),
  ]);

  const owners = [
    { ownerId: lead.ownerId, until: now },
    ...departures.map(({ ownerId, updatedAt }) => ({ ownerId, until: updatedAt })),
  ];
  const positions = [{ ...member, endedAt: now }, ...reaches];
  const lastSeenAt = Math.max(
    ...positions.flatMap(({ role, teamIds, endedAt }) =>
      owners
        .filter(({ ownerId }) => oversees({ ...member, role, teamIds }, ownerId))
        .map(({ until }) => Math.min(until, endedAt)),
    ),
  );
  return lastSeenAt >= lead.createdAt ? { at: lastSeenAt, age: now - lastSeenAt } : undefined;
}
