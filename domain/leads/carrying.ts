import { oversees } from '../access';
import type { Member } from '../model/member';

export const MOST_LEADS_CARRIED = 50_000;

/** Stands for every owner in the workspace. Only an Admin's phone can ask for that. */
export const EVERYONE = '*';

/** Where a download stands, at Firestore's full precision. */
export interface PageCursor {
  seconds: number;
  nanoseconds: number;
  leadId: string;
}

/** Whose leads a member's phone carries: those they chose, or else all that they may see. */
export function ownersToCarry(member: Member, chosenOwnerIds: readonly string[] | null): string[] {
  const chosen = chosenOwnerIds?.filter(id => oversees(member, id)) ?? [];
  if (chosen.length > 0) return chosen;
  if (member.role === 'admin') return [EVERYONE];
  return member.role === 'manager' ? [member.id, ...member.teamIds] : [member.id];
}

/** One person's leads cannot be split, so they are carried however many they are. */
export function isTooManyToCarry(owners: readonly string[], leadCount: number): boolean {
  return leadCount > MOST_LEADS_CARRIED && (owners.length > 1 || owners[0] === EVERYONE);
}
