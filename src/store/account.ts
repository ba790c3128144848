import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Member } from '../../domain/model/member';
import type { Stage, Workspace } from '../../domain/model/workspace';

/** Each part is null until the server has sent it. */
export interface AccountState {
  /** True once the server has said that the user is active in no workspace. */
  isOutside: boolean;
  workspaceId: string | null;
  me: Member | null;
  workspace: Workspace | null;
  members: Member[] | null;
  stages: Stage[] | null;
}

const initialState: AccountState = {
  isOutside: false,
  workspaceId: null,
  me: null,
  workspace: null,
  members: null,
  stages: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountReceived(state, { payload }: PayloadAction<Partial<AccountState>>) {
      // The server repeats itself at each reconnection. Keeping the old objects spares every screen a render.
      const next = { ...state, ...payload };
      return JSON.stringify(next) === JSON.stringify(state) ? state : next;
    },
  },
});

export const { accountReceived } = accountSlice.actions;
