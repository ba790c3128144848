import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailSchema } from '../../../domain/account/credentials';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/CredentialFields';
import { useAction } from '../../hooks/useAction';
import { useRequestCode } from '../../hooks/useRequestCode';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthPage } from './AuthPage';
import type { AuthRoutes } from './routes';

const schema = z.object({ email: emailSchema });

export function RequestCodeScreen({ route }: { route: RouteProp<AuthRoutes, 'RequestCode'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const { purpose } = route.params;
  const { control, handleSubmit } = useSchemaForm(schema, { email: route.params.email });
  const send = useAction(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      navigation.navigate('EnterCode', { email, purpose });
    }),
  );

  return (
    <AuthPage
      title={t(`auth.purposes.${purpose}.title`)}
      subtitle={t(`auth.purposes.${purpose}.lead`)}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => send.run()} />
      <ErrorBanner error={send.error} />
      <Button
        label={t(send.error ? 'common.retry' : 'auth.code.send')}
        isBusy={send.isBusy}
        onPress={send.run}
      />
    </AuthPage>
  );
}
