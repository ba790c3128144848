import { chunksOf } from '../../domain/lists';

const ITEMS_PER_SLICE = 200;

interface Watcher {
  /** Told how much is done, from 0 to 1. */
  onProgress(fraction: number): void;
  isWanted(): boolean;
}

/**
 * Does long work a slice at a time, and lets the screen paint and take taps in
 * between. Resolves to false if it stopped because it was no longer wanted.
 */
export async function inSlices<T>(
  items: readonly T[],
  work: (slice: T[]) => void,
  { onProgress, isWanted }: Watcher,
): Promise<boolean> {
  let done = 0;
  for (const slice of chunksOf(items, ITEMS_PER_SLICE)) {
    onProgress(done / items.length);
    // A timer, because a resolved promise would carry on before anything is drawn.
    await new Promise<void>(resolve => setTimeout(resolve, 1));
    if (!isWanted()) return false;
    work(slice);
    done += slice.length;
  }
  return true;
}
