import { addressesOf } from '../leadFields/addresses';
import { mergeFields, type Merge } from '../leadFields/merge';
import type { LeadFields } from '../leadFields/schema';
import { openFollowUpAt, waitingSince } from '../leads/followUp';
import { isClosed } from '../leads/standing';
import { UNDATED, type Lead } from '../model/lead';
import { refusalsOf } from '../refusal';
import { withOffers } from './offers';

/** Why a lead may not be merged away. */
export type MergeBar = 'winWouldBeLost' | 'earlierWinWouldBeLost';

export const refuseMerge = refusalsOf<MergeBar>('people');

/**
 * A win is merged away only into another win, as when one sale was entered twice,
 * and never once its month is over. `dayOf` gives a time's `YYYY-MM-DD` in the member's zone.
 */
export function barToMerging(
  kept: Lead,
  other: Lead,
  now: number,
  dayOf: (time: number) => string,
): MergeBar | null {
  if (other.wonAt === null) return null;
  if (kept.wonAt === null || (kept.wonAt === UNDATED && other.wonAt !== UNDATED))
    return 'winWouldBeLost';
  const monthOf = (time: number) => dayOf(time).slice(0, 7);
  const isOfEarlierMonth = other.wonAt !== UNDATED && monthOf(other.wonAt) < monthOf(now);
  return isOfEarlierMonth ? 'earlierWinWouldBeLost' : null;
}

/** Which of two leads to suggest keeping: a win, a dated and earlier one first, then an open deal, then the older. */
export function fitterToKeep(a: Lead, b: Lead): Lead {
  const rankOf = (lead: Lead) => {
    if (lead.wonAt !== null) return lead.wonAt === UNDATED ? 1 : 0;
    return isClosed(lead) ? 3 : 2;
  };
  const order =
    rankOf(a) - rankOf(b) || (a.wonAt ?? 0) - (b.wonAt ?? 0) || a.createdAt - b.createdAt;
  return order <= 0 ? a : b;
}

/** What a member's merge does to the kept lead's fields. It neither loses the deal nor revalues a win. */
export function mergeInto(kept: Lead, incoming: LeadFields): Merge {
  const isInFigures = kept.wonAt !== null && kept.wonAt !== UNDATED;
  return mergeFields({ ...kept, nextFollowUpAt: openFollowUpAt(kept) }, incoming, field => {
    if (field === 'dealValue') return !isInFigures;
    return field !== 'status' || incoming.status !== 'lost';
  });
}

/** What changes on the kept lead when another's history joins it, and the values that it does not take. */
export function planMerge(kept: Lead, other: Lead) {
  const { filled, differing } = mergeInto(kept, {
    ...other,
    nextFollowUpAt: openFollowUpAt(other),
  });
  const { lastRemark, lastRemarkAt } =
    (other.lastRemarkAt ?? 0) > (kept.lastRemarkAt ?? 0) ? other : kept;
  const changes: Partial<Lead> = {
    ...filled,
    createdAt: Math.min(kept.createdAt, other.createdAt),
    firstContactAt: either(Math.min, kept.firstContactAt, other.firstContactAt),
    lastContactAt: either(Math.max, kept.lastContactAt, other.lastContactAt),
    importedContactAt: either(Math.max, kept.importedContactAt, other.importedContactAt),
    enquiredAt: either(Math.max, waitingSince(kept), waitingSince(other)),
    consentAt: either(Math.max, kept.consentAt, other.consentAt),
    optedOutAt: either(Math.min, kept.optedOutAt, other.optedOutAt),
    lastRemark,
    lastRemarkAt,
    offeredAddresses: withOffers({ ...kept, ...filled }, [
      ...other.offeredAddresses,
      ...addressesOf(other),
    ]),
    doneOccasions: { ...other.doneOccasions, ...kept.doneOccasions },
  };
  return { changes, differing };
}

function either(choose: (a: number, b: number) => number, a: number | null, b: number | null) {
  return a === null || b === null ? (a ?? b) : choose(a, b);
}
