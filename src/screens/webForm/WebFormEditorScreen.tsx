import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../domain/model/member';
import type { Workspace } from '../../../domain/model/workspace';
import { saveWebForm } from '../../../domain/webForm/calls';
import {
  asksEnough,
  namedFields,
  startingSettings,
  type FormSettings,
} from '../../../domain/webForm/webForm';
import { callServer } from '../../api/callServer';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { showToast } from '../../components/Toasts';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useNames } from '../../hooks/useNames';
import { FieldsCard } from './FieldsCard';
import type { WebFormRoutes } from './routes';

export function WebFormEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form } = useRoute<RouteProp<WebFormRoutes, 'WebFormEditor'>>().params;
  const backend = useBackend();
  const { workspace } = useTeam();
  const sourceName = useNames().source;
  const { language } = usePreferences();
  const { control, handleSubmit, formState } = useForm<FormSettings>({
    defaultValues: stillOffered(form ?? startingSettings(language), workspace),
  });

  const save = useAction<[]>(
    handleSubmit(async settings => {
      await callServer(backend, saveWebForm, settings);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      title={t(form ? 'webForm.edit' : 'webForm.create')}
      subtitle={t('webForm.editorSubtitle')}
      footer={<FormFooter save={save} hasChanges={formState.isDirty} />}
    >
      <Card>
        <Controller
          control={control}
          name="defaultSource"
          rules={{ required: t('common.required') }}
          render={({ field, fieldState }) => (
            <SelectField
              label={t('webForm.defaultSource')}
              hint={t('webForm.sourceHint')}
              error={fieldState.error?.message}
              options={workspace.sources.map(source => ({
                value: source,
                label: sourceName(source),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Field label={t('webForm.language')}>
          <Controller
            control={control}
            name="language"
            render={({ field }) => (
              <Segmented
                options={LANGUAGES.map(value => ({ value, label: t(`common.languages.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Field>
      </Card>
      <Controller
        control={control}
        name="fields"
        rules={{ validate: names => asksEnough(names) || t('webForm.refusals.tooFewFields') }}
        render={({ field, fieldState }) => (
          <FieldsCard
            names={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </ScrollScreen>
  );
}

/** Leaves out a custom field or a source that the workspace has since removed. */
function stillOffered({ fields, defaultSource, language }: FormSettings, workspace: Workspace) {
  return {
    fields: namedFields(fields, workspace, language).map(field => field.name),
    defaultSource: workspace.sources.includes(defaultSource) ? defaultSource : '',
    language,
  };
}
