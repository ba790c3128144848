import Building from 'lucide-react-native/icons/building';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createWorkspace, CURRENCIES, TRADES } from '../../../domain/account/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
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
    trade: 'none',
    currency: 'INR',
    timeZone: phoneTimeZone(),
    language,
  });
  const currency = useController({ control, name: 'currency' }).field;
  const trade = useController({ control, name: 'trade' }).field;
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
      <Field label={t('onboarding.create.trade')} hint={t('onboarding.create.tradeHint')}>
        <ChipGroup>
          {TRADES.map(each => (
            <Chip
              key={each}
              label={t(`onboarding.trades.${each}`)}
              isSelected={each === trade.value}
              onPress={() => trade.onChange(each)}
            />
          ))}
        </ChipGroup>
      </Field>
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
