import { useNavigation } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import type { Trigger } from '../../../domain/triggers/trigger';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RemoteListScreen } from '../../components/RemoteListScreen';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useDescribeTrigger } from './useDescribeTrigger';
import { useTriggers } from './useTriggers';

export function TriggersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RemoteListScreen
      title={t('triggers.title')}
      subtitle={t('triggers.subtitle')}
      remote={useTriggers()}
      empty={{ icon: Zap, ...t('triggers.empty', { returnObjects: true }) }}
      addLabel={t('triggers.add')}
      onAdd={() => navigation.navigate('TriggerForm', {})}
    >
      {triggers => <TriggersByStage triggers={triggers} />}
    </RemoteListScreen>
  );
}

function TriggersByStage({ triggers }: { triggers: Trigger[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describe = useDescribeTrigger();
  const { stages, stagesById } = useTeam();
  const groups = [...stages, undefined]
    .map(stage => ({
      stage,
      own: triggers.filter(each => stagesById.get(each.onStageId) === stage),
    }))
    .filter(({ own }) => own.length > 0);

  return (
    <>
      {groups.map(({ stage, own }) => (
        <Card key={stage?.id ?? ''} title={stage?.name ?? t('common.deletedStage')}>
          {own.map(trigger => {
            const { isBroken, ...row } = describe(trigger);
            return (
              <ListRow
                key={trigger.id}
                {...row}
                badge={(isBroken || !stage) && <Badge tone="danger" label={t('triggers.broken')} />}
                onPress={() => navigation.navigate('TriggerForm', { trigger })}
              />
            );
          })}
        </Card>
      ))}
      <Text variant="caption" color="muted">
        {t('triggers.whenTheyFire')}
      </Text>
    </>
  );
}
