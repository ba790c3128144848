import { chunksOf } from '../../domain/lists';
import { reportError } from '../utils/reportError';
import type { PartsStorage } from './partsStorage';
import type { AppStore } from './rootReducer';
import { allIn, withoutIds, withRecords, type Shards } from './shards';
import { folderOf, piecesIn, shardsIn, type Parts } from './storedParts';
import { timelinesRestored, type Timeline, type TimelinesState } from './timelines';
import { upgradedTimeline } from './upgradeParts';

const TIMELINES_PER_SHARD = 30;
const PARTS_PER_READ = 8;

/** Lets the first screen draw before the reading starts, and gathers a burst of changes into one write. */
const DELAY_MS = 100;

interface StoredTimeline {
  id: string;
  timeline: Timeline;
}

/** Format 1 kept each timeline as a part of its own, under `timelines/`. */
export function isHistory(name: string): boolean {
  return ['history', 'timelines'].includes(folderOf(name));
}

/**
 * Keeps the store's timelines in storage. They outweigh the leads several times,
 * and Home needs none, so they are read after the store has opened.
 */
export class StoredHistory {
  private shards: Shards<StoredTimeline> = [];
  private stored: TimelinesState = {};
  private timer?: ReturnType<typeof setTimeout>;
  private readonly watching: Promise<() => void>;

  constructor(
    private readonly store: AppStore,
    private readonly storage: PartsStorage,
  ) {
    this.watching = this.restore();
  }

  /** Writes what is left, and nothing after. */
  async close(): Promise<void> {
    const stopWatching = await this.watching;
    stopWatching();
    clearTimeout(this.timer);
    await this.write();
  }

  private async restore() {
    const parts = await this.readParts();
    this.shards = shardsIn<StoredTimeline>(parts, 'history');
    this.stored = Object.fromEntries(allIn(this.shards).map(({ id, timeline }) => [id, timeline]));
    const formatOne = Object.fromEntries(
      piecesIn<Timeline>(parts, 'timelines').map(([id, each]) => [id, upgradedTimeline(each)]),
    );

    const stopWatching = this.store.subscribe(() => {
      if (this.store.getState().timelines !== this.stored)
        this.timer ??= setTimeout(() => this.write(), DELAY_MS);
    });
    this.store.dispatch(timelinesRestored({ ...formatOne, ...this.stored }));
    return stopWatching;
  }

  /** Whatever cannot be read is left out, and the next sync fetches it again. */
  private async readParts(): Promise<Parts> {
    const parts: Parts = {};
    for (const [index, names] of chunksOf(this.storage.names(), PARTS_PER_READ).entries()) {
      await new Promise<void>(resolve => setTimeout(resolve, index === 0 ? DELAY_MS : 1));
      await this.storage.read(names).then(read => Object.assign(parts, read.parts), reportError);
    }
    return parts;
  }

  private write(): Promise<void> {
    const { timelines } = this.store.getState();
    const changed = Object.entries(timelines)
      .filter(([id, timeline]) => timeline !== this.stored[id])
      .map(([id, timeline]) => ({ id, timeline }));
    const removedIds = Object.keys(this.stored).filter(id => !(id in timelines));

    this.timer = undefined;
    this.stored = timelines;
    this.shards = withRecords(withoutIds(this.shards, removedIds), changed, TIMELINES_PER_SHARD);
    const parts = this.shards.map((shard, index) => [`history/${index}`, shard]);
    return this.storage.write(Object.fromEntries(parts)).catch(reportError);
  }
}
