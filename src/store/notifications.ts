import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '../../domain/alerts/alert';
import type { ReminderAccess } from '../services/Reminders';
import { opSent } from './actions';

/** One reminder can stand for hundreds of follow-ups that are due together. */
const HANDLED_IDS_KEPT = 1000;

export interface NotificationsState {
  /** Newest first. Null until the server has sent them. */
  inbox: Notification[] | null;
  /** When each was read, for those that the server has not been told of. */
  unsentReads: Record<string, number>;
  /** Alerts that have just joined the inbox, and may need a notification. */
  unannouncedIds: string[];
  /** Alerts that this phone has scheduled or shown, and so does not show again. */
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
  unannouncedIds: [],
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
      if (state.inbox) state.unannouncedIds.push(...idsOfArrivals(state.inbox, payload));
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
    arrivalsAnnounced(state) {
      state.unannouncedIds = [];
    },
    alertsHandled(state, { payload: ids }: PayloadAction<string[]>) {
      const added = new Set(ids);
      const others = state.handledIds.filter(id => !added.has(id));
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
    builder.addCase(opSent, (state, { payload: { op, outcome } }) => {
      if (op.op === 'deleteLead' && !outcome.conflicts?.length)
        state.deletedLeadIds.push(op.payload.leadId);
    }),
});

export const {
  notificationsReceived,
  notificationsRead,
  readsSent,
  arrivalsAnnounced,
  alertsHandled,
  remindersCancelled,
  deletedLeadsFound,
  accessRead,
  permissionAsked,
} = notificationsSlice.actions;

/** An old alert that moves up into the inbox, when a newer one is erased, is no arrival. */
function idsOfArrivals(before: Notification[], after: Notification[]): string[] {
  const oldestAt = before.at(-1)?.createdAt ?? 0;
  return after
    .filter(({ id, createdAt }) => createdAt >= oldestAt && !before.some(held => held.id === id))
    .map(({ id }) => id);
}
