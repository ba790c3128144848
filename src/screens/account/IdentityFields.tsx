import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { CODE_MINUTES } from '../../../domain/account/credentials';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CodeField, PasswordField } from '../../components/CredentialFields';
import { ResendCodeButton } from '../../components/ResendCodeButton';
import type { IdentityCheck } from './useIdentityCheck';

export function IdentityFields({ check }: { check: IdentityCheck }) {
  const { t } = useTranslation();
  const { email, control, usesCode, isCodeSent, sendCode } = check;

  if (isCodeSent)
    return (
      <>
        <CodeField
          autoFocus
          control={control}
          name="secret"
          hint={t('auth.code.sentTo', { email, minutes: CODE_MINUTES })}
        />
        <ResendCodeButton email={email} />
      </>
    );

  return (
    <>
      {!usesCode && (
        <PasswordField control={control} name="secret" label={t('account.currentPassword')} />
      )}
      <ErrorBanner error={sendCode.error} />
      <Button
        variant={usesCode ? 'secondary' : 'quiet'}
        icon={Mail}
        label={t(usesCode ? 'auth.code.offer' : 'account.codeInstead')}
        isBusy={sendCode.isBusy}
        onPress={sendCode.run}
      />
      {usesCode && <CodeField control={control} name="secret" />}
    </>
  );
}
