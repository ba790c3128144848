import Mails from 'lucide-react-native/icons/mails';
import { useTranslation } from 'react-i18next';
import { lengthInDays, type Sequence } from '../../../domain/sequences/sequence';
import { ListRow, type ListRowProps } from '../../components/ListRow';

interface Props extends Pick<ListRowProps, 'onPress' | 'badge'> {
  sequence: Sequence;
}

export function SequenceRow({ sequence, ...row }: Props) {
  const { t } = useTranslation();
  const steps = t('sequences.stepCount', { count: sequence.steps.length });
  const days = lengthInDays(sequence);
  return (
    <ListRow
      {...row}
      icon={Mails}
      title={sequence.name}
      detail={days === 0 ? steps : `${steps} · ${t('common.days', { count: days })}`}
    />
  );
}
