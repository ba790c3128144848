import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mails from 'lucide-react-native/icons/mails';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { checkSequences, type SequenceHealth } from '../../../domain/sequences/calls';
import { callServer } from '../../api/callServer';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { SendingHoursCard } from './SendingHoursCard';
import { SequenceItem } from './SequenceItem';
import { useSequences } from './useSequences';

export function SequencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const {
    data: health,
    error,
    reload,
  } = useLoaded(useCallback(() => callServer(backend, checkSequences, {}), [backend]));
  useEffect(() => navigation.addListener('focus', reload), [navigation, reload]);

  return (
    <RemoteListScreen
      title={t('sequences.title')}
      subtitle={t('sequences.subtitle')}
      remote={useSequences()}
      empty={{
        icon: Mails,
        title: t('sequences.empty.title'),
        message: t('sequences.empty.message'),
      }}
      addLabel={t('sequences.add')}
      onAdd={() => navigation.navigate('SequenceForm', {})}
    >
      {sequences => (
        <>
          <ErrorBanner error={error} onRetry={reload} />
          {health?.holds.map(hold => (
            <HoldBanner key={hold} hold={hold} />
          ))}
          <Card>
            {sequences.map(sequence => (
              <SequenceItem
                key={sequence.id}
                sequence={sequence}
                health={health}
                onResumed={reload}
              />
            ))}
          </Card>
          <SendingHoursCard />
          <Text variant="caption" color="muted">
            {t('sequences.stopsWhen')}
          </Text>
        </>
      )}
    </RemoteListScreen>
  );
}

function HoldBanner({ hold }: { hold: SequenceHealth['holds'][number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mend = {
    addressUnproved: () => navigation.navigate('ProveAddress'),
    whatsAppDown: () => navigation.navigate('Integrations'),
    mailCapReached: undefined,
    mailRefused: undefined,
  };
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      text={t(`sequences.holds.${hold}`)}
      onPress={mend[hold]}
    />
  );
}
