import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInWithPassword } from '../../api/auth';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PlainPage } from '../../components/PlainPage';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = z.object({ email: z.email(), password: z.string().min(1) });

export function SignInScreen() {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { control, handleSubmit } = useSchemaForm(schema, { email: '', password: '' });
  const signIn = useAction(
    handleSubmit(({ email, password }) => signInWithPassword(firebase, email, password)),
  );
  return (
    <PlainPage>
      <FormTextField
        control={control}
        name="email"
        label={t('common.fields.email')}
        inputMode="email"
      />
      <FormTextField control={control} name="password" label={t('auth.password')} secureTextEntry />
      <ErrorBanner error={signIn.error} />
      <Button label={t('auth.signIn')} isBusy={signIn.isBusy} onPress={signIn.run} />
    </PlainPage>
  );
}
