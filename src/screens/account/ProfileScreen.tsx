import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileSchema, refuseAccount } from '../../../domain/account/profile';
import { formatPhone } from '../../../domain/wording/format';
import { updateProfile } from '../../api/workspace';
import { Card } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { OwnNameField } from '../../components/OwnNameField';
import { ScrollScreen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useIsOnline } from '../../hooks/useStore';
import { timeZoneOptions } from '../../utils/timeZones';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backend = useBackend();
  const isOnline = useIsOnline();
  const { me } = useTeam();
  const { control, handleSubmit, formState } = useSchemaForm(profileSchema, {
    displayName: me.displayName,
    phone: formatPhone(me.phone ?? ''),
    timeZone: me.timeZone,
  });
  const timeZone = useController({ control, name: 'timeZone' }).field;
  const save = useAction(
    handleSubmit(async profile => {
      if (!isOnline) throw refuseAccount('offline');
      await updateProfile(backend, profile);
      showToast(t('common.saved'));
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      title={t('account.profile.title')}
      subtitle={me.email}
      footer={<FormFooter save={save} hasChanges={formState.isDirty} />}
    >
      <Card>
        <OwnNameField control={control} name="displayName" />
        <FormTextField
          control={control}
          name="phone"
          label={t('common.fields.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <SelectField
          label={t('account.profile.timeZone')}
          hint={t('account.profile.timeZoneHint')}
          options={timeZoneOptions(me.timeZone)}
          value={timeZone.value}
          onChange={timeZone.onChange}
        />
      </Card>
    </ScrollScreen>
  );
}
