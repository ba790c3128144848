import type { RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addSource, renameSource } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { Card } from '../../../components/Card';
import { EditorScreen } from '../../../components/EditorScreen';
import { FormTextField } from '../../../components/TextField';
import { useBackend } from '../../../hooks/useBackend';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { SetupRoutes } from '../routes';
import { useSaveForm } from '../useSaveForm';
import { MergeSourceCard } from './MergeSourceCard';

export function SourceFormScreen({ route }: { route: RouteProp<SetupRoutes, 'SourceForm'> }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const source = route.params?.source;
  const form = useSchemaForm(addSource.input, { name: source ?? '' });
  const save = useSaveForm(form, 'name', ({ name }) =>
    source
      ? callServer(backend, renameSource, { from: source, to: name })
      : callServer(backend, addSource, { name }),
  );

  return (
    <EditorScreen
      title={t(source ? 'setup.sources.rename' : 'setup.sources.add')}
      save={save}
      hasChanges={form.formState.isDirty}
    >
      <Card>
        <FormTextField
          autoFocus
          control={form.control}
          name="name"
          label={t('setup.sources.name')}
          placeholder={t('setup.sources.example')}
          hint={source && t('setup.sources.renameHint')}
        />
      </Card>
      {source && !form.formState.isDirty && <MergeSourceCard source={source} />}
    </EditorScreen>
  );
}
