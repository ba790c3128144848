import type { WriteBatch } from 'firebase-admin/firestore';
import { gistOf } from '../../../domain/importing/rowNote';
import { ACTIVITY_LIMITS, newActivity } from '../../../domain/model/timeline';
import { partsOf } from '../../../domain/readers/parts';
import { derivedId } from '../core/ids';
import type { WorkspaceData } from '../core/workspaceData';

/** The same words make the same note, so a file imported twice does not say them twice. */
export function noteIdOf(leadId: string, note: string): string {
  return derivedId('importNote', leadId, gistOf(note));
}

/** A long note becomes several entries, timed so that a newest-first timeline reads in order. */
export function addNote(
  batch: WriteBatch,
  data: WorkspaceData,
  { leadId, note, at }: { leadId: string; note: string; at: number },
): void {
  const firstId = noteIdOf(leadId, note);
  partsOf(note, ACTIVITY_LIMITS.summary).forEach((summary, place) => {
    const id = place === 0 ? firstId : derivedId(firstId, place);
    batch.create(
      data.activities.doc(id),
      newActivity({ id, leadId, type: 'note', event: 'imported', summary, at: at - place }),
    );
  });
}
