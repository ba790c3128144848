import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Conflict } from '../../domain/ops/conflicts';
import { opSent } from './actions';

/** A "changed elsewhere" note. It stays until the member dismisses it. */
export interface ConflictNote {
  /** The op's id. */
  id: string;
  leadId: string | null;
  subject: string;
  conflicts: Conflict[];
  /** Set if the lead was to be deleted, and was kept. `mine` is then what the member had seen. */
  isKeptLead?: boolean;
}

export const conflictNotesSlice = createSlice({
  name: 'conflictNotes',
  initialState: [] as ConflictNote[],
  reducers: {
    conflictNoteDismissed: (notes, { payload: id }: PayloadAction<string>) =>
      notes.filter(note => note.id !== id),
  },
  extraReducers: builder =>
    builder.addCase(opSent, (notes, { payload: { op, outcome } }) => {
      if (!outcome.conflicts?.length) return;
      notes.push({
        id: op.id,
        leadId: op.payload.leadId,
        subject: op.subject,
        conflicts: outcome.conflicts,
        isKeptLead: op.op === 'deleteLead',
      });
    }),
});

export const { conflictNoteDismissed } = conflictNotesSlice.actions;
