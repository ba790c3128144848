import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRefusedOps } from '../../store/selectors/pending';
import { ConflictCard } from './ConflictCard';
import { RefusedOpCard } from './RefusedOpCard';

const CARDS_AT_A_TIME = 20;

/** Refused changes and "changed elsewhere" notes: all of them, or one lead's. */
export function SyncProblems({ leadId }: { leadId?: string }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  const refused = useStoreSelector(selectRefusedOps);
  const notes = useStoreSelector(state => state.conflictNotes);
  const concerns = (id: string | null) => leadId === undefined || id === leadId;
  const cards = [
    ...refused
      .filter(op => concerns(op.payload.leadId))
      .map(op => <RefusedOpCard key={op.id} op={op} />),
    ...notes
      .filter(note => concerns(note.leadId))
      .map(note => <ConflictCard key={note.id} note={note} />),
  ];
  return (
    <>
      {cards.slice(0, shown)}
      {cards.length > shown && (
        <Button
          variant="quiet"
          label={t('sync.showMore', { count: cards.length - shown })}
          onPress={() => setShown(shown + CARDS_AT_A_TIME)}
        />
      )}
    </>
  );
}
