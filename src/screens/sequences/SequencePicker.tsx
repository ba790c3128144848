import Mails from 'lucide-react-native/icons/mails';
import { useTranslation } from 'react-i18next';
import type { Sequence } from '../../../domain/sequences/sequence';
import { RemoteView } from '../../components/RemoteView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { SequenceRow } from './SequenceRow';
import { useSequences } from './useSequences';

interface Props {
  onPick(sequence: Sequence): void;
  onClose(): void;
}

/** Picks one sequence, and closes. */
export function SequencePicker({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  function pick(sequence: Sequence) {
    onClose();
    onPick(sequence);
  }
  return (
    <Sheet title={t('sequences.enrol')} onClose={onClose}>
      <SequenceChoices onPick={pick} />
    </Sheet>
  );
}

export function SequenceChoices({ onPick }: Pick<Props, 'onPick'>) {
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
