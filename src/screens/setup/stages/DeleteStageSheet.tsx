import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../../../domain/model/workspace';
import { deleteStage } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTeam } from '../../../context/team';
import { useAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { KindWarning } from './KindWarning';

export function DeleteStageSheet({ stage, onClose }: { stage: Stage; onClose(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const others = useTeam().stages.filter(each => each.id !== stage.id);
  const [destination, setDestination] = useState<Stage | null>(null);
  const remove = useAction(async (toStageId: string) => {
    await callServer(backend, deleteStage, { id: stage.id, toStageId });
    onClose();
  });

  const title = t('setup.stages.deleteTitle', { name: stage.name });
  if (!others.some(each => each.kind === 'open')) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner tone="warning" text={t('setup.refusals.lastOpenStage')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t('setup.stages.deleteMessage')}</Text>
      <Field label={t('setup.stages.moveLeadsTo')}>
        <ChipGroup>
          {others.map(other => (
            <Chip
              key={other.id}
              label={other.name}
              isSelected={other.id === destination?.id}
              onPress={() => setDestination(other)}
            />
          ))}
        </ChipGroup>
      </Field>
      {destination && <KindWarning from={stage.kind} to={destination.kind} />}
      <ErrorBanner error={remove.error} />
      <Button
        variant="danger"
        label={t('setup.stages.delete')}
        disabled={!destination}
        isBusy={remove.isBusy}
        onPress={() => destination && remove.run(destination.id)}
      />
    </Sheet>
  );
}
