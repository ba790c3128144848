import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import type { Move } from '../../../domain/setup/calls';
import { IconButton } from '../../components/IconButton';
import type { Action } from '../../hooks/useAction';

interface Props {
  id: string;
  name: string;
  position: number;
  /** How many items the list has. */
  count: number;
  move: Action<[Move]>;
}

export function MoveButtons({ id, name, position, count, move }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        bare
        icon={ArrowUp}
        label={t('setup.moveUp', { name })}
        disabled={move.isBusy || position === 0}
        onPress={() => move.run({ id, position: position - 1 })}
      />
      <IconButton
        bare
        icon={ArrowDown}
        label={t('setup.moveDown', { name })}
        disabled={move.isBusy || position === count - 1}
        onPress={() => move.run({ id, position: position + 1 })}
      />
    </>
  );
}
