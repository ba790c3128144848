import { longestServingAdmin } from '../leads/assignment';
import { upserted } from '../lists';
import type { Language, Member } from '../model/member';
import { refuseMembers } from './refusals';

export interface Leaver extends Member {
  /** The colleagues who take over this member's work. Emptied once they have all of it. */
  heirIds?: string[];
}

/** The position to offer a former member who is invited again. */
export function formerPositionOf({ role, lastManagerId }: Member, members: readonly Member[]) {
  const manager = members.filter(isActiveManager).find(({ id }) => id === lastManagerId);
  return { role, managerId: manager?.id ?? null };
}

const NAMELESS: Record<Language, string> = { en: 'Former member', hi: 'पूर्व सदस्य' };

/** What is left of a member whose account is deleted: enough for their wins to stay in past figures. */
export function anonymised(member: Member): Member {
  return { ...member, displayName: NAMELESS[member.language], email: '', phone: null };
}

export function isAnonymised({ email }: Member): boolean {
  return email === '';
}

export function isHandoverUnfinished({ heirIds = [] }: Leaver): boolean {
  return heirIds.length > 0;
}

export function isActiveManager(member: Member | undefined): boolean {
  return member?.active === true && member.role === 'manager';
}

const isActiveAdmin = (member: Member) => member.active && member.role === 'admin';

export function isLastAdmin(member: Member, members: readonly Member[]): boolean {
  return isActiveAdmin(member) && !colleaguesOf(member, members).some(isActiveAdmin);
}

/** The other active members. */
export function colleaguesOf(member: Member, members: readonly Member[]): Member[] {
  return members.filter(other => other.active && other.id !== member.id);
}

/** Who takes a member's work when nobody is chosen: their Manager, or else an Admin. */
export function naturalHeir(member: Member, members: readonly Member[]): Member {
  if (isLastAdmin(member, members)) throw refuseMembers('lastAdmin');
  const colleagues = colleaguesOf(member, members);
  return colleagues.find(other => other.id === member.managerId) ?? longestServingAdmin(colleagues);
}

/** The heirs to offer an Admin: those of an unfinished handover, or else the natural one. */
export function suggestedHeirIds(member: Leaver, members: readonly Member[]): string[] {
  const chosen = colleaguesOf(member, members).filter(other => member.heirIds?.includes(other.id));
  return (chosen.length > 0 ? chosen : [naturalHeir(member, members)]).map(heir => heir.id);
}

/** The members after one of them has changed, with every `managerId` and `teamIds` in agreement. */
export function rosterWith(members: readonly Member[], changed: Member): Member[] {
  const roster = upserted(members, [changed]);
  if (!roster.some(isActiveAdmin)) throw refuseMembers('lastAdmin');

  const teams = new Map<string | null, string[]>(
    roster.filter(isActiveManager).map(manager => [manager.id, []]),
  );
  for (const member of roster) if (member.active) teams.get(member.managerId)?.push(member.id);

  return roster.map(member => ({
    ...member,
    managerId: member.active && teams.has(member.managerId) ? member.managerId : null,
    lastManagerId: member.active ? null : (member.managerId ?? member.lastManagerId),
    teamIds: teams.get(member.id) ?? [],
  }));
}
