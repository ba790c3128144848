import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '../../domain/alerts/alert';

export interface NotificationsState {
  /** Newest first. Null until the server has sent them. */
  inbox: Notification[] | null;
}

const initialState: NotificationsState = { inbox: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsReceived(state, { payload }: PayloadAction<Notification[]>) {
      state.inbox = payload;
    },
  },
});

export const { notificationsReceived } = notificationsSlice.actions;
