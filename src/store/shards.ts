/**
 * Records by id, in groups of bounded size. A change replaces only the groups
 * it touches, so storage, which keeps each under its own key, rewrites only those.
 */
export type Shards<T> = readonly Readonly<Record<string, T>>[];

export function findIn<T>(shards: Shards<T>, id: string): T | undefined {
  return shards[indexHolding(shards, id)]?.[id];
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
  const next: Record<string, T>[] = [...shards];
  const newcomers = new Map<string, T>();
  for (const record of records) {
    const index = indexHolding(shards, record.id);
    if (index === -1) newcomers.set(record.id, record);
    else writable(next, shards, index)[record.id] = record;
  }

  const waiting = [...newcomers.values()];
  for (let index = 0; waiting.length > 0; index++) {
    const room = shardSize - Object.keys(next[index] ?? {}).length;
    for (const record of waiting.splice(0, room)) writable(next, shards, index)[record.id] = record;
  }
  return next;
}

export function withoutIds<T>(shards: Shards<T>, ids: readonly string[]): Shards<T> {
  if (ids.length === 0) return shards;
  const next: Record<string, T>[] = [...shards];
  for (const id of ids) {
    const index = indexHolding(shards, id);
    if (index !== -1) delete writable(next, shards, index)[id];
  }
  return next;
}

function indexHolding<T>(shards: Shards<T>, id: string): number {
  return shards.findIndex(shard => Object.hasOwn(shard, id));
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
