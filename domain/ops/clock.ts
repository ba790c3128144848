import type { Op } from './op';

/** What the phone last learned of its own clock. */
export interface ClockCheck {
  /** The server's time at the check. */
  checkedAt: number;
  /** What to add to the phone's time to get the server's. */
  error: number;
}

export const UNCHECKED_CLOCK: ClockCheck = { checkedAt: 0, error: 0 };

/**
 * Compares the server's time with the phone's on asking for it and on getting it. The error
 * leans to the past, since the rules refuse a time that has not come yet.
 */
export function checkClock(askedAt: number, serverTime: number, answeredAt: number): ClockCheck {
  const isRight = askedAt <= serverTime && serverTime <= answeredAt;
  return { checkedAt: serverTime, error: isRight ? 0 : serverTime - answeredAt };
}

/** The true time, as nearly as the phone can tell. */
export function trueTime({ checkedAt, error }: ClockCheck, phoneTime: number): number {
  const wasSetBack = phoneTime + error < checkedAt;
  return wasSetBack ? Math.max(phoneTime, checkedAt) : phoneTime + error;
}

/** The op, dated within the span in which it can have been made. */
export function datedWithin(op: Op, earliest: number, latest: number): Op {
  return { ...op, createdAt: Math.min(Math.max(op.createdAt, earliest), latest) };
}
