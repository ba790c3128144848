import { useNavigation, type RouteProp } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '../../../domain/account/credentials';
import { signInWithPassword } from '../../api/auth';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/CredentialFields';
import { Row } from '../../components/Layout';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthPage } from './AuthPage';
import type { AuthRoutes } from './routes';

const schema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ route }: { route: RouteProp<AuthRoutes, 'SignIn'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const { control, handleSubmit, getValues, setFocus } = useSchemaForm(schema, {
    email: '',
    password: '',
  });
  const signIn = useAction(
    handleSubmit(({ email, password }) => signInWithPassword(firebase, email, password)),
  );
  const askForCode = (purpose: AuthRoutes['RequestCode']['purpose']) =>
    navigation.navigate('RequestCode', { email: getValues('email'), purpose });

  return (
    <AuthPage
      title={t(route.params?.hasExpired ? 'auth.welcomeBack' : 'auth.welcome')}
      subtitle={t('auth.signInLead')}
    >
      {route.params?.hasExpired && <Banner text={t('auth.expired')} />}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorBanner error={signIn.error} />
      <Button label={t('auth.signIn')} isBusy={signIn.isBusy} onPress={signIn.run} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.code.offer')}
        onPress={() => askForCode('signIn')}
      />
      <Row wrap spread>
        <Button
          variant="quiet"
          label={t('auth.forgotPassword')}
          onPress={() => askForCode('resetPassword')}
        />
        <Button
          variant="quiet"
          label={t('auth.newHere')}
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
      </Row>
    </AuthPage>
  );
}
