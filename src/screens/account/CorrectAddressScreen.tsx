import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '../../../domain/account/credentials';
import { confirmWithPassword, setAddress } from '../../api/auth';
import { Card } from '../../components/Card';
import { EmailField, PasswordField } from '../../components/CredentialFields';
import { FormFooter } from '../../components/FormFooter';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AccountRoutes } from './routes';

const schema = z.object({ email: emailSchema, password: z.string().min(1) });

interface Props {
  route: RouteProp<AccountRoutes, 'CorrectAddress'>;
}

export function CorrectAddressScreen({ route }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const mistyped = route.params.email;
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    email: mistyped,
    password: '',
  });
  const save = useAction(
    handleSubmit(async ({ email, password }) => {
      await confirmWithPassword(firebase, mistyped, password);
      await setAddress(firebase, email);
      showToast(t('account.correct.done', { email }));
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      title={t('account.correct.title')}
      subtitle={mistyped}
      footer={<FormFooter save={save} hasChanges={formState.isDirty} />}
    >
      <Card>
        <Text color="muted">{t('account.correct.explanation')}</Text>
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" label={t('account.currentPassword')} />
      </Card>
    </ScrollScreen>
  );
}
