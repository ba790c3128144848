import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FALLBACK_SOURCE } from '../../../../domain/leadFields/schema';
import { removeSource } from '../../../../domain/setup/calls';
import { SETUP_LIMITS } from '../../../../domain/setup/limits';
import { callServer } from '../../../api/callServer';
import { AddButton } from '../../../components/AddButton';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { useBackend } from '../../../hooks/useBackend';
import { ItemCard } from '../ItemCard';

export function SourcesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { sources } = useTeam().workspace;
  const [removing, setRemoving] = useState<string | null>(null);

  return (
    <ScrollScreen
      title={t('settings.links.Sources')}
      footer={
        <AddButton
          label={t('setup.sources.add')}
          isFull={sources.length >= SETUP_LIMITS.sources}
          fullText={t('setup.refusals.tooManySources', { max: SETUP_LIMITS.sources })}
          onPress={() => navigation.navigate('SourceForm')}
        />
      }
    >
      <Text color="muted">{t('setup.sources.intro')}</Text>
      {sources.map(source =>
        source === FALLBACK_SOURCE ? (
          <ItemCard
            key={source}
            title={t('common.otherSource')}
            detail={t('setup.refusals.fallbackSource')}
          />
        ) : (
          <ItemCard
            key={source}
            title={source}
            onPress={() => navigation.navigate('SourceForm', { source })}
            onRemove={() => setRemoving(source)}
          />
        ),
      )}
      {removing !== null && (
        <ConfirmSheet
          isDestructive
          title={t('setup.removeTitle', { name: removing })}
          message={t('setup.sources.removeMessage')}
          confirmLabel={t('setup.sources.remove')}
          onConfirm={() => callServer(backend, removeSource, { name: removing })}
          onClose={() => setRemoving(null)}
        />
      )}
    </ScrollScreen>
  );
}
