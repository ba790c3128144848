import type { Member } from '../model/member';
import { refusalsOf } from '../refusal';
import { DAY } from '../time';

const LONGEST_LEAVE = 366 * DAY;

export type TeamRefusal = 'returnHasPassed' | 'leaveTooLong';
const refuseTeam = refusalsOf<TeamRefusal>('team');

/** Leave ends by itself: nothing is written when `backAt` passes. */
export function isAway({ backAt }: Pick<Member, 'backAt'>, now: number): boolean {
  return backAt !== null && now < backAt;
}

export function isAtWork(member: Pick<Member, 'active' | 'backAt'>, now: number): boolean {
  return member.active && !isAway(member, now);
}

export function checkReturnTime(backAt: number, now: number): void {
  if (backAt <= now) throw refuseTeam('returnHasPassed');
  if (backAt > now + LONGEST_LEAVE) throw refuseTeam('leaveTooLong');
}
