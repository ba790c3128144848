import type { ContactType } from '../model/timeline';

/** Stored as these codes, so that each member reads them in their own language. */
export const OUTCOMES = {
  call: ['interested', 'callBack', 'noAnswer', 'notInterested', 'wrongNumber'],
  meeting: ['interested', 'needsTime', 'notInterested', 'noShow'],
  email: ['awaitingReply', 'interested', 'notInterested'],
  whatsapp: ['awaitingReply', 'interested', 'notInterested'],
} as const satisfies Record<ContactType, readonly string[]>;

export type Outcome = (typeof OUTCOMES)[ContactType][number];
