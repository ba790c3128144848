import { useStoreSelector } from '../../hooks/useStore';
import { selectRefusedOps } from '../../store/selectors/pending';
import { ConflictCard } from './ConflictCard';
import { RefusedOpCard } from './RefusedOpCard';

/** Refused changes and "changed elsewhere" notes: all of them, or one lead's. */
export function SyncProblems({ leadId }: { leadId?: string }) {
  const refused = useStoreSelector(selectRefusedOps);
  const notes = useStoreSelector(state => state.conflictNotes);
  const concerns = (id: string | null) => leadId === undefined || id === leadId;
  return (
    <>
      {refused
        .filter(op => concerns(op.payload.leadId))
        .map(op => (
          <RefusedOpCard key={op.id} op={op} />
        ))}
      {notes
        .filter(note => concerns(note.leadId))
        .map(note => (
          <ConflictCard key={note.id} note={note} />
        ))}
    </>
  );
}
