import type { RouteProp } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { STAGE_KINDS } from '../../../../domain/model/workspace';
import { saveStage, stageFormSchema } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { Field } from '../../../components/Field';
import { Segmented } from '../../../components/Segmented';
import { FormTextField } from '../../../components/TextField';
import { useBackend } from '../../../hooks/useBackend';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { newId } from '../../../utils/newId';
import type { SetupRoutes } from '../routes';
import { useSaveForm } from '../useSaveForm';
import { KindWarning } from './KindWarning';

export function StageFormScreen({ route }: { route: RouteProp<SetupRoutes, 'StageForm'> }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const stage = route.params?.stage;
  const form = useSchemaForm(stageFormSchema, stage ?? { id: newId(), name: '', kind: 'open' });
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const save = useSaveForm(form, 'name', values =>
    callServer(backend, saveStage, { ...values, opened: stage }),
  );

  return (
    <EditorScreen
      title={t(stage ? 'setup.stages.edit' : 'setup.stages.add')}
      save={save}
      hasChanges={form.formState.isDirty}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('setup.stages.name')}
          placeholder={t('setup.stages.example')}
          autoFocus={!stage}
        />
        <Field label={t('setup.stages.kind')} hint={t(`setup.stages.kindHints.${kind.value}`)}>
          <Segmented
            options={STAGE_KINDS.map(value => ({ value, label: t(`setup.stages.kinds.${value}`) }))}
            value={kind.value}
            onChange={kind.onChange}
          />
        </Field>
        {stage && <KindWarning from={stage.kind} to={kind.value} />}
      </Card>
    </EditorScreen>
  );
}
