import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useNow } from '../../hooks/useNow';
import { CallStep } from './CallStep';
import { useCallRound } from './useCallRound';

export function WorkThroughScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { lead, left, called, skipped, hold, pass, returnToSkipped } = useCallRound(now);

  if (lead) {
    return (
      <CallStep
        key={lead.id}
        lead={lead}
        now={now}
        passed={called + skipped}
        total={called + skipped + left}
        onCall={() => hold(lead.id)}
        onEnd={ending => pass(lead.id, ending)}
      />
    );
  }
  return (
    <ScrollScreen title={t('home.workThrough')}>
      <AwaitLeads>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t(skipped > 0 ? 'workThrough.endOfList' : 'workThrough.allDone')}
          message={t('workThrough.tally', { called, skipped })}
        >
          <Button label={t('workThrough.backHome')} onPress={navigation.goBack} />
          {skipped > 0 && (
            <Button
              variant="quiet"
              label={t('workThrough.returnToSkipped')}
              onPress={returnToSkipped}
            />
          )}
        </EmptyState>
      </AwaitLeads>
    </ScrollScreen>
  );
}
