import type { Member } from '../model/member';

export const LONGEST_LEAVE_DAYS = 366;

/** Leave ends by itself: nothing is written when `backAt` passes. */
export function isAway({ backAt }: Pick<Member, 'backAt'>, now: number): boolean {
  return backAt !== null && now < backAt;
}

export function isAtWork(member: Pick<Member, 'active' | 'backAt'>, now: number): boolean {
  return member.active && !isAway(member, now);
}
