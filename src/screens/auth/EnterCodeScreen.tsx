import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CodeQuestion, UnprovedAccount } from '../../../domain/account/calls';
import { CODE_MINUTES, codeSchema, newPasswordSchema } from '../../../domain/account/credentials';
import { signInWithCode } from '../../api/auth';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { CodeField, NewPasswordField } from '../../components/CredentialFields';
import { ResendCodeButton } from '../../components/ResendCodeButton';
import { Text } from '../../components/Text';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthPage } from './AuthPage';
import type { AuthRoutes } from './routes';

export function EnterCodeScreen({ route }: { route: RouteProp<AuthRoutes, 'EnterCode'> }) {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { email, purpose } = route.params;
  const navigation = useNavigation();
  const [question, setQuestion] = useState<CodeQuestion | null>(null);
  const unproved = question && 'unproved' in question ? question.unproved : null;
  const isUnknown = question !== null && 'isUnknown' in question;
  const isReset = purpose === 'resetPassword';
  const setsPassword = isReset || unproved !== null;
  const usualAction = setsPassword ? 'auth.savePasswordAndSignIn' : 'auth.continue';

  const { control, handleSubmit, getValues } = useSchemaForm(
    z.object({ code: codeSchema, password: setsPassword ? newPasswordSchema : z.string() }),
    { code: '', password: '' },
  );
  const signIn = useAction(
    handleSubmit(async ({ code, password }) => {
      const input = setsPassword ? { email, code, newPassword: password } : { email, code };
      const ifUnproved = unproved ? 'keep' : 'report';
      const ifUnknown = isReset && !isUnknown ? 'report' : 'create';
      setQuestion(await signInWithCode(firebase, { ...input, ifUnproved, ifUnknown }));
    }),
  );
  const disown = () =>
    signInWithCode(firebase, { email, code: getValues('code'), ifUnproved: 'disown' });

  return (
    <AuthPage
      title={t('auth.code.title')}
      subtitle={t('auth.code.sentTo', { email, minutes: CODE_MINUTES })}
    >
      <CodeField control={control} name="code" autoFocus onSubmitEditing={() => signIn.run()} />
      {unproved && <UnprovedBanner {...unproved} isReset={isReset} />}
      {isUnknown && <Banner tone="warning" text={t('auth.unknown.explanation', { email })} />}
      {setsPassword && (
        <NewPasswordField control={control} name="password" label={t('auth.newPassword')} />
      )}
      <ErrorBanner error={signIn.error} />
      <Button
        label={t(isUnknown ? 'auth.unknown.create' : usualAction)}
        isBusy={signIn.isBusy}
        onPress={signIn.run}
      />
      {unproved && <DisownButton account={unproved} onDisown={disown} />}
      {isUnknown && (
        <Button variant="secondary" label={t('auth.unknown.other')} onPress={navigation.goBack} />
      )}
      <ResendCodeButton email={email} />
    </AuthPage>
  );
}

function UnprovedBanner({ workspaceName, isReset }: UnprovedAccount & { isReset: boolean }) {
  const { t } = useTranslation();
  return (
    <Banner text={t('auth.unproved.question')}>
      {workspaceName !== null && <Text>{t('auth.unproved.workspace', { workspaceName })}</Text>}
      <Text>{t(isReset ? 'auth.unproved.afterReset' : 'auth.unproved.explanation')}</Text>
    </Banner>
  );
}

interface DisownProps {
  account: UnprovedAccount;
  onDisown(): Promise<unknown>;
}

function DisownButton({ account: { workspaceName }, onDisown }: DisownProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('auth.unproved.disown')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('auth.unproved.title')}
          message={
            workspaceName === null
              ? t('auth.unproved.erasesAccount')
              : t('auth.unproved.erasesWorkspace', { workspaceName })
          }
          confirmLabel={t('auth.unproved.confirm')}
          onConfirm={onDisown}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
