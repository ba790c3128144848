import type { Lead } from '../model/lead';

/** How many leads pass the test, by binary search. Those that do must all come first. */
export function countWhile(leads: readonly Lead[], passes: (lead: Lead) => boolean): number {
  let [low, high] = [0, leads.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const lead = leads[middle];
    if (lead && passes(lead)) low = middle + 1;
    else high = middle;
  }
  return low;
}
