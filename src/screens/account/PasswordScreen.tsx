import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { newPasswordSchema } from '../../../domain/account/credentials';
import { setPassword } from '../../api/auth';
import { Card } from '../../components/Card';
import { NewPasswordField } from '../../components/CredentialFields';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { IdentityFields } from './IdentityFields';
import type { AccountRoutes } from './routes';
import { useIdentityCheck } from './useIdentityCheck';

const schema = z.object({ password: newPasswordSchema });

export function PasswordScreen({ route }: { route: RouteProp<AccountRoutes, 'Password'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const check = useIdentityCheck(route.params);
  const { control, handleSubmit, formState } = useSchemaForm(schema, { password: '' });
  const save = useAction(
    handleSubmit(async ({ password }) => {
      if (!(await check.confirm())) return;
      await setPassword(firebase, route.params.email, password);
      showToast(t('account.password.saved'));
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      title={t(route.params.hasPassword ? 'account.password.change' : 'account.password.set')}
      subtitle={route.params.email}
      footer={<FormFooter save={save} hasChanges={formState.isDirty} />}
    >
      <Card title={t('account.confirmIdentity')}>
        <IdentityFields check={check} />
      </Card>
      <Card>
        <NewPasswordField control={control} name="password" label={t('auth.newPassword')} />
        <Text color="muted">{t('account.password.otherPhones')}</Text>
      </Card>
    </ScrollScreen>
  );
}
