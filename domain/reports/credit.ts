import { oversees } from '../access';
import type { Lead } from '../model/lead';
import type { Member } from '../model/member';

/** What figures need of a won lead. It does not say who the lead is. */
export type Win = Pick<Lead, 'wonAt' | 'wonById' | 'dealValue' | 'source'>;

/** A Manager goes on seeing the figures of someone who left from their team. */
export function seesFiguresOf(member: Member, other: Member): boolean {
  const hasLeftTheirTeam = !other.active && other.lastManagerId === member.id;
  return oversees(member, other.id) || (member.role === 'manager' && hasLeftTheirTeam);
}

/** Whose wins count in the member's figures. Null for an Admin, in whose everyone's do. */
export function winnerIdsFor(member: Member, members: readonly Member[]): string[] | null {
  if (member.role === 'admin') return null;
  return members.filter(other => seesFiguresOf(member, other)).map(other => other.id);
}
