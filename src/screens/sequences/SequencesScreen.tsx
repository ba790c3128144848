import { useIsFocused, useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mails from 'lucide-react-native/icons/mails';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { readMailHold } from '../../../domain/sequences/calls';
import { callServer } from '../../api/callServer';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { Text } from '../../components/Text';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { SequenceRow } from './SequenceRow';
import { useSequences } from './useSequences';

export function SequencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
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
          {isFocused && <MailHoldBanner />}
          <Card>
            {sequences.map(sequence => (
              <SequenceRow
                key={sequence.id}
                sequence={sequence}
                onPress={() => navigation.navigate('SequenceForm', { sequence })}
              />
            ))}
          </Card>
          <Text variant="caption" color="muted">
            {t('sequences.stopsWhen')}
          </Text>
        </>
      )}
    </RemoteListScreen>
  );
}

/** Asks the server each time it is mounted, so it clears once the Admin has proved their address. */
function MailHoldBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { data, error, reload } = useLoaded(
    useCallback(() => callServer(backend, readMailHold, {}), [backend]),
  );
  if (!data?.hold) return <ErrorBanner error={error} onRetry={reload} />;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      text={t(`sequences.holds.${data.hold}`)}
      onPress={
        data.hold === 'addressUnproved' ? () => navigation.navigate('ProveAddress') : undefined
      }
    />
  );
}
