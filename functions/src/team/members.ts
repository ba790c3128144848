import { longestServingAdmin } from '../../../domain/leads/assignment';
import type { Member } from '../../../domain/model/member';
import { isAtWork } from '../../../domain/team/away';
import { readAll, readExisting, readOne } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

export function activeAdminsOf(data: WorkspaceData) {
  return data.members.where('active', '==', true).where('role', '==', 'admin').orderBy('joinedAt');
}

export async function readLongestServingAdmin(data: WorkspaceData): Promise<Member> {
  return longestServingAdmin(await readAll(activeAdminsOf(data).limit(1)));
}

export async function readMembers(data: WorkspaceData, ids: readonly string[]): Promise<Member[]> {
  return (await readExisting(data.members, ids)).map(snapshot => snapshot.data());
}

/**
 * Who is told what a member's Manager should know. An Admin stands in where there is
 * no Manager, as in most small teams, and for a Manager who is away.
 */
export async function readSuperior(
  data: WorkspaceData,
  member: Member,
  now: number,
): Promise<Member | undefined> {
  const manager = member.managerId ? await readOne(data.members.doc(member.managerId)) : undefined;
  if (manager && isAtWork(manager, now)) return manager;
  const admins = (await readAll(activeAdminsOf(data))).filter(admin => admin.id !== member.id);
  return admins.find(admin => isAtWork(admin, now)) ?? manager ?? admins[0];
}
