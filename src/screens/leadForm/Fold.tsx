import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StandardField } from '../../../domain/leadFields/schema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../context/session';
import { useStoreSelector } from '../../hooks/useStore';
import { keptValue } from '../../store/kept';
import { space } from '../../theme/tokens';
import type { LeadControl } from './useLeadForm';

type FoldName = 'person' | 'deal';

/** A company is rare to a property agent and daily to a rep, so a fold stays as its member left it. */
const openFolds = keptValue<Partial<Record<FoldName, boolean>>>('openFolds', {});

interface Props {
  name: FoldName;
  control: LeadControl;
  fields: readonly StandardField[];
  children: ReactNode;
}

/** Keeps rare fields out of the way. One that has a value, or an error, is never hidden. */
export function Fold({ name, control, fields, children }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const folds = useStoreSelector(openFolds.select);
  const hasValue = useWatch({ control, name: fields }).some(Boolean);
  const [hadValue, setHadValue] = useState(hasValue);
  if (hasValue && !hadValue) setHadValue(true);

  const isOpen = hadValue || folds[name] === true;
  function toggle() {
    setHadValue(false);
    store.dispatch(openFolds.set({ ...folds, [name]: !isOpen }));
  }

  return (
    <>
      {isOpen && children}
      {!hasValue && (
        <Touchable aria-expanded={isOpen} onPress={toggle} style={styles.toggle}>
          <Text variant="body" color="accent" style={styles.label}>
            {t(`leadForm.folds.${isOpen ? 'close' : name}`)}
          </Text>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} color="accent" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  label: { flex: 1 },
});
