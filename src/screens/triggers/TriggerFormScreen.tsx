import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTrigger, saveTrigger } from '../../../domain/triggers/calls';
import { TRIGGER_ACTIONS, triggerSchema } from '../../../domain/triggers/trigger';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';
import { ActionFields } from './ActionFields';
import type { TriggersRoutes } from './routes';
import { optionsOf, TriggerSelect } from './TriggerSelect';

/** The form holds the params of every action, so trying another action loses nothing. */
const BLANK_PARAMS = { title: '', dueInDays: 1, recipient: 'owner', sequenceId: '', webhookId: '' };

export function TriggerFormScreen({ route }: { route: RouteProp<TriggersRoutes, 'TriggerForm'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { stages } = useTeam();
  const { trigger } = route.params;
  const [id] = useState(newId);
  const { control, handleSubmit, formState } = useSchemaForm(triggerSchema, {
    ...(trigger ?? { id, onStageId: '', action: 'createTask' }),
    params: { ...BLANK_PARAMS, ...trigger?.params },
  });

  const save = useAction(
    handleSubmit(async edited => {
      await callServer(backend, saveTrigger, edited);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );
  const removal = trigger && {
    ...t('triggers.remove', { returnObjects: true }),
    async run() {
      await callServer(backend, deleteTrigger, { triggerId: trigger.id });
      navigation.goBack();
    },
  };

  return (
    <EditorScreen
      title={t(trigger ? 'triggers.edit' : 'triggers.add')}
      save={save}
      hasChanges={formState.isDirty}
      removal={removal}
    >
      <Card>
        <TriggerSelect
          control={control}
          name="onStageId"
          label={t('triggers.stage')}
          options={optionsOf(stages)}
        />
        <TriggerSelect
          control={control}
          name="action"
          label={t('triggers.action')}
          options={TRIGGER_ACTIONS.map(value => ({ value, label: t(`triggers.actions.${value}`) }))}
        />
      </Card>
      <Card>
        <ActionFields control={control} />
      </Card>
    </EditorScreen>
  );
}
