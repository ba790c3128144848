import type { Member } from './model/member';
import type { Task } from './model/task';

/** Whether a member sees, and may change, what `ownerId` owns. firestore.rules says the same. */
export function oversees(member: Member, ownerId: string): boolean {
  if (member.role === 'admin' || member.id === ownerId) return true;
  return member.role === 'manager' && member.teamIds.includes(ownerId);
}

export function canDelete(member: Member, lead: { ownerId: string }): boolean {
  return member.role === 'admin' || member.id === lead.ownerId;
}

/** A task is deleted by its giver, or by a Manager or an Admin who is over its giver. */
export function canDeleteTask(member: Member, { createdById, assigneeId }: Task): boolean {
  if (createdById !== null) return oversees(member, createdById);
  return canAssign(member) && oversees(member, assigneeId);
}

export function canAssign(member: Member): boolean {
  return member.role !== 'agent';
}

/** The active members to whom `member` may give a lead or a task, themselves included. */
export function assignableMembers(member: Member, members: readonly Member[]): Member[] {
  return members.filter(other => other.active && oversees(member, other.id));
}
