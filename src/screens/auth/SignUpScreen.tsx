import { useNavigation, type RouteProp } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema, newPasswordSchema } from '../../../domain/account/credentials';
import { signUpWithPassword } from '../../api/auth';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField, NewPasswordField } from '../../components/CredentialFields';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthPage } from './AuthPage';
import type { AuthRoutes } from './routes';

const schema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ route }: { route: RouteProp<AuthRoutes, 'SignUp'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { control, handleSubmit, getValues, setFocus } = useSchemaForm(schema, {
    email: route.params.email,
    password: '',
  });
  const signUp = useAction(
    handleSubmit(({ email, password }) => signUpWithPassword(firebase, email, password)),
  );

  return (
    <AuthPage title={t('auth.signUpTitle')} subtitle={t('auth.signUpLead')}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => signUp.run()}
      />
      <ErrorBanner error={signUp.error} />
      <Button label={t('auth.signUp')} isBusy={signUp.isBusy} onPress={signUp.run} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.code.offer')}
        onPress={() =>
          navigation.navigate('RequestCode', { email: getValues('email'), purpose: 'signIn' })
        }
      />
    </AuthPage>
  );
}
