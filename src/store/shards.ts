/**
 * Records by id, in groups of bounded size. A change replaces only the groups
 * it touches, so storage, which keeps each under its own key, rewrites only those.
 */
export type Shards<T> = readonly Readonly<Record<string, T>>[];

/** Which shard holds each record, and how many each holds. */
interface Directory {
  places: Map<string, number>;
  sizes: number[];
}

/** A directory is built at the first change, and then passes from each version of the shards to the next. */
const directories = new WeakMap<Shards<unknown>, Directory>();

export function findIn<T>(shards: Shards<T>, id: string): T | undefined {
  const places = directories.get(shards)?.places;
  if (!places) return shards.find(shard => Object.hasOwn(shard, id))?.[id];
  const place = places.get(id);
  return place === undefined ? undefined : shards[place]?.[id];
}

/** For many look-ups in a row. On shards just read from storage, `findIn` searches them all each time. */
export function indexed<T>(shards: Shards<T>): Shards<T> {
  if (!directories.has(shards)) directories.set(shards, directoryOf(shards));
  return shards;
}

export function allIn<T>(shards: Shards<T>): T[] {
  return ([] as T[]).concat(...shards.map(shard => Object.values(shard)));
}

/** A record stays in its shard. A new one goes into the first with room. */
export function withRecords<T extends { id: string }>(
  shards: Shards<T>,
  records: readonly T[],
  shardSize: number,
): Shards<T> {
  if (records.length === 0) return shards;
  const { next, places, sizes } = nextVersionOf(shards);
  let roomy = 0;
  for (const record of records) {
    let place = places.get(record.id);
    if (place === undefined) {
      while ((sizes[roomy] ?? 0) >= shardSize) roomy++;
      place = roomy;
      places.set(record.id, place);
      sizes[place] = (sizes[place] ?? 0) + 1;
    }
    writable(next, shards, place)[record.id] = record;
  }
  return next;
}

export function withoutIds<T>(shards: Shards<T>, ids: readonly string[]): Shards<T> {
  if (ids.length === 0) return shards;
  const { next, places, sizes } = nextVersionOf(shards);
  for (const id of ids) {
    const place = places.get(id);
    if (place === undefined) continue;
    places.delete(id);
    sizes[place] = (sizes[place] ?? 0) - 1;
    delete writable(next, shards, place)[id];
  }
  return next;
}

function nextVersionOf<T>(shards: Shards<T>) {
  const next: Record<string, T>[] = [...shards];
  const directory = directories.get(shards) ?? directoryOf(shards);
  directories.delete(shards);
  directories.set(next, directory);
  return { next, ...directory };
}

function directoryOf<T>(shards: Shards<T>): Directory {
  const places = new Map<string, number>();
  const sizes = shards.map((shard, place) => {
    const ids = Object.keys(shard);
    for (const id of ids) places.set(id, place);
    return ids.length;
  });
  return { places, sizes };
}

/** The shard at `index` in `next`, copied first if it is still the one in `original`. */
function writable<T>(
  next: Record<string, T>[],
  original: Shards<T>,
  index: number,
): Record<string, T> {
  const shard = next[index];
  if (shard && shard !== original[index]) return shard;
  const copy = { ...shard };
  next[index] = copy;
  return copy;
}
