import Building from 'lucide-react-native/icons/building';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createWorkspace, CURRENCIES } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OwnNameField } from '../../components/OwnNameField';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { phoneTimeZone } from '../../utils/timeZones';

export function CreateWorkspaceCard() {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { language } = usePreferences();
  const { control, handleSubmit } = useSchemaForm(createWorkspace.input, {
    displayName: '',
    name: '',
    currency: 'INR',
    timeZone: phoneTimeZone(),
    language,
  });
  const currency = useController({ control, name: 'currency' }).field;
  const create = useAction(handleSubmit(input => callServer(firebase, createWorkspace, input)));

  return (
    <Card icon={Building} title={t('onboarding.create.title')}>
      <Text color="muted">{t('onboarding.create.explanation')}</Text>
      <OwnNameField control={control} name="displayName" />
      <FormTextField
        control={control}
        name="name"
        label={t('account.workspaceName')}
        placeholder={t('onboarding.create.nameExample')}
        autoCapitalize="words"
      />
      <SelectField
        label={t('onboarding.create.currency')}
        hint={t('onboarding.create.currencyHint')}
        options={CURRENCIES.map(value => ({
          value,
          label: `${t(`onboarding.currencies.${value}`)} (${value})`,
        }))}
        value={currency.value}
        onChange={currency.onChange}
      />
      <ErrorBanner error={create.error} />
      <Button label={t('onboarding.create.action')} isBusy={create.isBusy} onPress={create.run} />
    </Card>
  );
}
