import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../../domain/model/workspace';
import { moveStage, type Move } from '../../../../domain/setup/calls';
import { SETUP_LIMITS } from '../../../../domain/setup/limits';
import { callServer } from '../../../api/callServer';
import { AddButton } from '../../../components/AddButton';
import { ScrollScreen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { useToastedAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { ItemCard } from '../ItemCard';
import { MoveButtons } from '../MoveButtons';
import { DeleteStageSheet } from './DeleteStageSheet';

export function StagesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { stages } = useTeam();
  const [deleting, setDeleting] = useState<Stage | null>(null);
  const move = useToastedAction((input: Move) => callServer(backend, moveStage, input));

  return (
    <ScrollScreen
      title={t('settings.links.Stages')}
      footer={
        <AddButton
          label={t('setup.stages.add')}
          isFull={stages.length >= SETUP_LIMITS.stages}
          fullText={t('setup.refusals.tooManyStages', { max: SETUP_LIMITS.stages })}
          onPress={() => navigation.navigate('StageForm')}
        />
      }
    >
      <Text color="muted">{t('setup.stages.intro')}</Text>
      {stages.map((stage, position) => (
        <ItemCard
          key={stage.id}
          title={stage.name}
          detail={t(`setup.stages.holds.${stage.kind}`)}
          onPress={() => navigation.navigate('StageForm', { stage })}
          onRemove={() => setDeleting(stage)}
        >
          <MoveButtons
            id={stage.id}
            name={stage.name}
            position={position}
            count={stages.length}
            move={move}
          />
        </ItemCard>
      ))}
      {deleting && <DeleteStageSheet stage={deleting} onClose={() => setDeleting(null)} />}
    </ScrollScreen>
  );
}
