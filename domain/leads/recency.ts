import type { Lead } from '../model/lead';

// Changes a list that is most recently updated first, without sorting it again or reading every lead in it.

export function byRecency(a: Lead, b: Lead): number {
  return b.updatedAt - a.updatedAt;
}

export function including(
  newestFirst: readonly Lead[],
  arriving: readonly Lead[],
): readonly Lead[] {
  if (arriving.length === 0) return newestFirst;
  let run: Lead[] = [];
  const runs = [run];
  let taken = 0;
  for (const lead of [...arriving].sort(byRecency)) {
    const place = countNewer(newestFirst, lead.updatedAt, taken);
    if (place > taken) {
      run = newestFirst.slice(taken, place);
      runs.push(run);
      taken = place;
    }
    run.push(lead);
  }
  return joined([...runs, newestFirst.slice(taken)]);
}

/** `leaving` are the very objects that the list holds. */
export function excluding(newestFirst: readonly Lead[], leaving: readonly Lead[]): readonly Lead[] {
  if (leaving.length === 0) return newestFirst;
  const places = leaving
    .map(lead => newestFirst.indexOf(lead, countNewer(newestFirst, lead.updatedAt)))
    .sort((a, b) => a - b);
  return joined([-1, ...places].map((place, index) => newestFirst.slice(place + 1, places[index])));
}

/** The leads last updated from `from` until before `until`. */
export function updatedBetween(newestFirst: readonly Lead[], from: number, until: number) {
  return newestFirst.slice(countNewer(newestFirst, until - 1), countNewer(newestFirst, from - 1));
}

/** How many of the leads were updated after this time, by binary search. The first `known` were. */
function countNewer(newestFirst: readonly Lead[], time: number, known = 0): number {
  let low = known;
  let high = newestFirst.length;
  // The first guess is that there are no more, as for every lead of a downloaded page but its first.
  for (let middle = low; low < high; middle = Math.floor((low + high) / 2)) {
    if ((newestFirst[middle]?.updatedAt ?? 0) > time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function joined(runs: Lead[][]): Lead[] {
  return ([] as Lead[]).concat(...runs);
}
