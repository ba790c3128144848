import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { namedFields, type WebForm } from '../../../domain/webForm/webForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';

export function FormSummaryCard({ form, onEdit }: { form: WebForm; onEdit(): void }) {
  const { t } = useTranslation();
  const { workspace } = useTeam();
  const { language } = usePreferences();
  const labels = namedFields(form.fields, workspace, language).map(field => field.label);

  return (
    <Card
      title={t('webForm.summary')}
      action={<Button variant="quiet" icon={Pencil} label={t('common.edit')} onPress={onEdit} />}
    >
      <Field label={t('webForm.fields')}>
        <Text variant="body">{labels.join(', ')}</Text>
      </Field>
      <Field label={t('webForm.defaultSource')}>
        <Text variant="body">{form.defaultSource}</Text>
      </Field>
      <Field label={t('webForm.language')}>
        <Text variant="body">{t(`common.languages.${form.language}`)}</Text>
      </Field>
    </Card>
  );
}
