import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EVERYONE, type PageCursor } from '../../domain/leads/carrying';

/** How far the phone has got with one owner's leads. */
export interface Feed {
  /** The server's time when the download began, or when the last completed sync did. */
  syncedAt: number;
  /** Null once the download is done. */
  download: { after: PageCursor | null; received: number; total: number } | null;
}

export interface FeedsState {
  /** Member ids, or EVERYONE. */
  owners: string[];
  /** An owner has no entry while the phone can hold none of their leads. */
  byOwner: Partial<Record<string, Feed>>;
  /** Whose leads the member chose to carry, or null for all that they may see. */
  chosenOwnerIds: string[] | null;
  /** The owners have more leads than a phone carries, so the member must choose fewer. */
  isOverLimit: boolean;
}

const initialState: FeedsState = {
  owners: [],
  byOwner: {},
  chosenOwnerIds: null,
  isOverLimit: false,
};

export const feedsSlice = createSlice({
  name: 'feeds',
  initialState,
  reducers: {
    ownersChanged(state, { payload: owners }: PayloadAction<string[]>) {
      state.owners = owners;
      state.isOverLimit = false;
      state.byOwner = Object.fromEntries(
        owners.map(owner => [owner, state.byOwner[owner] ?? inheritedFeed(state.byOwner, owner)]),
      );
    },
    feedAdvanced(state, { payload }: PayloadAction<{ owner: string; feed: Feed }>) {
      state.byOwner[payload.owner] = payload.feed;
    },
    limitExceeded(state) {
      state.isOverLimit = true;
    },
    ownersChosen(state, { payload }: PayloadAction<string[] | null>) {
      state.chosenOwnerIds = payload;
      state.isOverLimit = false;
    },
  },
});

export const { ownersChanged, feedAdvanced, limitExceeded, ownersChosen } = feedsSlice.actions;

/**
 * Leads that stay on the phone through a change of owners are followed on from
 * their last sync, or one that left in between would stay for ever.
 */
function inheritedFeed(byOwner: FeedsState['byOwner'], owner: string): Feed | undefined {
  const everyone = byOwner[EVERYONE];
  // Each owner's leads are among everyone's, so narrowing down downloads nothing again.
  if (everyone?.download === null) return everyone;

  const overlapping = owner === EVERYONE ? Object.values(byOwner) : [everyone];
  const times = overlapping.flatMap(feed => feed?.syncedAt ?? []);
  if (times.length === 0) return undefined;
  return { syncedAt: Math.min(...times), download: { after: null, received: 0, total: 0 } };
}

export function carries(owners: readonly string[], ownerId: string): boolean {
  return owners[0] === EVERYONE || owners.includes(ownerId);
}
