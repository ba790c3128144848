import type { ContactType } from '../model/timeline';
import { MINUTE } from '../time';

/** Stored as these codes, so that each member reads them in their own language. */
export const OUTCOMES = {
  call: ['interested', 'callBack', 'noAnswer', 'notInterested', 'wrongNumber'],
  meeting: ['interested', 'needsTime', 'notInterested', 'noShow'],
  email: ['awaitingReply', 'interested', 'notInterested'],
  whatsapp: ['awaitingReply', 'interested', 'notInterested'],
} as const satisfies Record<ContactType, readonly string[]>;

export type Outcome = (typeof OUTCOMES)[ContactType][number];

/** The outcomes after which the lead may as well be closed. Each is also its lost reason. */
export function endsTheDeal(outcome: string | null): outcome is 'notInterested' | 'wrongNumber' {
  return outcome === 'notInterested' || outcome === 'wrongNumber';
}

const LONGEST_LIKELY_CALL_MIN = 90;

/** The time spent in the dialer as a call's length. Null if it is too short or too long to be one. */
export function likelyCallMinutes(millisecondsAway: number): number | null {
  const minutes = Math.round(millisecondsAway / MINUTE);
  return minutes >= 1 && minutes <= LONGEST_LIKELY_CALL_MIN ? minutes : null;
}
