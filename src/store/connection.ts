import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** What the phone says of its network. */
  isOnline: boolean;
  /** Whether the leads are catching up with the server, following it, or failed to. */
  leads: 'catchingUp' | 'current' | 'failed';
  /** How many requests have gone unanswered for long enough to say so. */
  lateReplies: number;
}

const initialState: ConnectionState = { isOnline: true, leads: 'catchingUp', lateReplies: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
