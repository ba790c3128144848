import type { Lead } from '../../domain/model/lead';

// Changes a list that is most recently updated first, without sorting it again or reading every lead in it.

export function byRecency(a: Lead, b: Lead): number {
  return b.updatedAt - a.updatedAt;
}

export function including(
  newestFirst: readonly Lead[],
  arriving: readonly Lead[],
): readonly Lead[] {
  const start: Lead[] = [];
  let taken = 0;
  for (const lead of [...arriving].sort(byRecency)) {
    const place = placeOf(newestFirst, lead);
    for (const newer of newestFirst.slice(taken, place)) start.push(newer);
    start.push(lead);
    taken = place;
  }
  return start.concat(newestFirst.slice(taken));
}

/** `leaving` are the very objects that the list holds. */
export function excluding(newestFirst: readonly Lead[], leaving: readonly Lead[]): readonly Lead[] {
  if (leaving.length === 0) return newestFirst;
  const places = new Set(
    leaving.map(lead => newestFirst.indexOf(lead, placeOf(newestFirst, lead))),
  );
  return newestFirst.filter((_, place) => !places.has(place));
}

/** How many of the leads are newer than this one, by binary search. */
function placeOf(newestFirst: readonly Lead[], { updatedAt }: Lead): number {
  let [low, high] = [0, newestFirst.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((newestFirst[middle]?.updatedAt ?? 0) > updatedAt) low = middle + 1;
    else high = middle;
  }
  return low;
}
