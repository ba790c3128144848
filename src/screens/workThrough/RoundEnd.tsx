import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';

interface Props {
  title: string;
  heading: string;
  tally: string;
  /** Absent if nobody was skipped. */
  onReturnToSkipped?(): void;
  children?: ReactNode;
}

export function RoundEnd({ title, heading, tally, onReturnToSkipped, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen title={title}>
      {children}
      <AwaitLeads>
        <EmptyState icon={CircleCheck} tone="success" title={heading} message={tally}>
          <Button label={t('workThrough.finish')} onPress={navigation.goBack} />
          {onReturnToSkipped && (
            <Button
              variant="quiet"
              label={t('workThrough.returnToSkipped')}
              onPress={onReturnToSkipped}
            />
          )}
        </EmptyState>
      </AwaitLeads>
    </ScrollScreen>
  );
}
