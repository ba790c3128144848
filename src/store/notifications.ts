import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '../../domain/alerts/alert';
import type { ReminderAccess } from '../services/Reminders';
import { opSent } from './actions';

/** Several times what a phone can have scheduled. */
const HANDLED_IDS_KEPT = 300;

export interface NotificationsState {
  /** Newest first. Null until the server has sent them. */
  inbox: Notification[] | null;
  /** When each was read, for those that the server has not been told of. */
  unsentReads: Record<string, number>;
  /** Alerts that this phone has scheduled or shown, and so does not show again when they are pushed. */
  handledIds: string[];
  /** Deleted leads, whose tasks must neither show nor remind. */
  deletedLeadIds: string[];
  /** Null until the phone has been asked. */
  access: ReminderAccess | null;
  hasAskedPermission: boolean;
}

const initialState: NotificationsState = {
  inbox: null,
  unsentReads: {},
  handledIds: [],
  deletedLeadIds: [],
  access: null,
  hasAskedPermission: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsReceived(state, { payload }: PayloadAction<Notification[]>) {
      state.inbox = payload.map(each => ({
        ...each,
        readAt: each.readAt ?? state.unsentReads[each.id] ?? null,
      }));
      // One that has expired can never be marked.
      for (const id of Object.keys(state.unsentReads)) {
        if (!payload.some(each => each.id === id)) delete state.unsentReads[id];
      }
    },
    notificationsRead(state, { payload }: PayloadAction<{ ids: string[]; at: number }>) {
      for (const notification of state.inbox ?? []) {
        if (notification.readAt !== null || !payload.ids.includes(notification.id)) continue;
        notification.readAt = payload.at;
        state.unsentReads[notification.id] = payload.at;
      }
    },
    readsSent(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete state.unsentReads[id];
    },
    alertsHandled(state, { payload: ids }: PayloadAction<string[]>) {
      const others = state.handledIds.filter(id => !ids.includes(id));
      state.handledIds = [...others, ...ids].slice(-HANDLED_IDS_KEPT);
    },
    remindersCancelled(state, { payload: ids }: PayloadAction<string[]>) {
      state.handledIds = state.handledIds.filter(id => !ids.includes(id));
    },
    deletedLeadsFound(state, { payload }: PayloadAction<string[]>) {
      state.deletedLeadIds = payload;
    },
    accessRead(state, { payload }: PayloadAction<ReminderAccess>) {
      state.access = payload;
    },
    permissionAsked(state) {
      state.hasAskedPermission = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(opSent, (state, { payload: { op } }) => {
      if (op.op === 'deleteLead') state.deletedLeadIds.push(op.payload.leadId);
    }),
});

export const {
  notificationsReceived,
  notificationsRead,
  readsSent,
  alertsHandled,
  remindersCancelled,
  deletedLeadsFound,
  accessRead,
  permissionAsked,
} = notificationsSlice.actions;
