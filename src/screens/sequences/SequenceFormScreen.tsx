import { useNavigation, type RouteProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listWhatsAppTemplates } from '../../../domain/integrations/calls';
import { deleteSequence, saveSequence } from '../../../domain/sequences/calls';
import { SEQUENCE_LIMITS } from '../../../domain/sequences/sequence';
import { callServer } from '../../api/callServer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useLoaded } from '../../hooks/useRemote';
import { useTriggerWarning } from '../triggers/useTriggers';
import type { SequencesRoutes } from './routes';
import { StepCard } from './StepCard';
import { blankStep, useSequenceForm } from './useSequenceForm';

const USUAL_DELAY_DAYS = 2;

export function SequenceFormScreen({
  route,
}: {
  route: RouteProp<SequencesRoutes, 'SequenceForm'>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const { sequence } = route.params;
  const { control, handleSubmit, formState } = useSequenceForm(sequence);
  const steps = useFieldArray({ control, name: 'steps' });
  const whatsApp = useLoaded(
    useCallback(() => callServer(backend, listWhatsAppTemplates, {}), [backend]),
  );

  const save = useAction(
    handleSubmit(async edited => {
      await callServer(backend, saveSequence, edited);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );
  const triggerWarning = useTriggerWarning(sequence?.id);
  const removal = sequence && {
    ...t('sequences.remove', { returnObjects: true }),
    message: `${t('sequences.remove.message')} ${triggerWarning}`.trim(),
    async run() {
      await callServer(backend, deleteSequence, { sequenceId: sequence.id });
      navigation.goBack();
    },
  };

  return (
    <EditorScreen
      title={t(sequence ? 'sequences.edit' : 'sequences.add')}
      save={save}
      hasChanges={formState.isDirty}
      removal={removal}
    >
      {sequence && <Banner text={t('sequences.editNote')} />}
      <Card>
        <FormTextField control={control} name="name" label={t('sequences.name')} />
      </Card>
      {steps.fields.map((step, index) => (
        <StepCard
          key={step.id}
          control={control}
          index={index}
          whatsApp={whatsApp}
          onMoveUp={index > 0 ? () => steps.swap(index, index - 1) : undefined}
          onRemove={steps.fields.length > 1 ? () => steps.remove(index) : undefined}
        />
      ))}
      {steps.fields.length < SEQUENCE_LIMITS.steps && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('sequences.step.add')}
          onPress={() => steps.append(blankStep(USUAL_DELAY_DAYS), { shouldFocus: false })}
        />
      )}
    </EditorScreen>
  );
}
