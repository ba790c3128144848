import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteTrigger, saveTrigger } from '../../../domain/triggers/calls';
import { TRIGGER_ACTIONS } from '../../../domain/triggers/trigger';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { ActionFields } from './ActionFields';
import type { TriggersRoutes } from './routes';
import { optionsOf, TriggerSelect } from './TriggerSelect';
import { useTriggerForm } from './useTriggerForm';

export function TriggerFormScreen({ route }: { route: RouteProp<TriggersRoutes, 'TriggerForm'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { stages } = useTeam();
  const { trigger } = route.params;
  const { control, handleSubmit, formState } = useTriggerForm(trigger);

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
