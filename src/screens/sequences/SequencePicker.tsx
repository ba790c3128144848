import Mails from 'lucide-react-native/icons/mails';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sequence } from '../../../domain/sequences/sequence';
import { Divider } from '../../components/Layout';
import { RemoteView } from '../../components/RemoteView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { CheckRow } from '../../components/Toggles';
import { SequenceRow } from './SequenceRow';
import { useSequences } from './useSequences';

interface Props {
  /** `again` says whether it is also for leads that have had it. */
  onPick(sequence: Sequence, again: boolean): void;
  onClose(): void;
}

/** Picks one sequence for many leads, and closes. */
export function SequencePicker({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [again, setAgain] = useState(false);
  function pick(sequence: Sequence) {
    onClose();
    onPick(sequence, again);
  }
  return (
    <Sheet title={t('sequences.enrol')} onClose={onClose}>
      <CheckRow
        {...t('sequences.again.forMany', { returnObjects: true })}
        value={again}
        onChange={setAgain}
      />
      <Divider />
      <SequenceChoices onPick={pick} />
    </Sheet>
  );
}

export function SequenceChoices({ onPick }: { onPick(sequence: Sequence): void }) {
  const { t } = useTranslation();
  return (
    <RemoteView remote={useSequences()}>
      {sequences =>
        sequences.length === 0 ? (
          <EmptyState
            icon={Mails}
            title={t('sequences.empty.title')}
            message={t('sequences.empty.whereToAdd')}
          />
        ) : (
          sequences.map(sequence => (
            <SequenceRow key={sequence.id} sequence={sequence} onPress={() => onPick(sequence)} />
          ))
        )
      }
    </RemoteView>
  );
}
