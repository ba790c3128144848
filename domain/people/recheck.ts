import type { OpNamed } from '../ops/op';

/** As many as an op has room for. */
const MOST_NAMED = 100;

/** Asks the server to look for duplicates when the op reaches it. */
export type Recheck = OpNamed<'createLead'>['payload']['recheck'];

/** The member is then told only of matches beyond those that they saw, or were told are hidden. */
export function recheckAfterSeeing(seen: readonly { id: string }[], seenHidden = 0): Recheck {
  return { seenLeadIds: seen.slice(0, MOST_NAMED).map(({ id }) => id), seenHidden };
}
