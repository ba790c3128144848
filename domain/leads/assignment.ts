import type { Member } from '../model/member';

/** Gets the leads that no rule claims. */
export function longestServingAdmin(members: readonly Member[]): Member {
  const [admin] = members
    .filter(member => member.active && member.role === 'admin')
    .sort((a, b) => a.joinedAt - b.joinedAt);
  if (!admin) throw new Error('The workspace has no active Admin');
  return admin;
}
