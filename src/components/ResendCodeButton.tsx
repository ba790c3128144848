import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RESEND_SECONDS } from '../../domain/account/credentials';
import { SECOND } from '../../domain/time';
import { useToastedAction } from '../hooks/useAction';
import { useRequestCode } from '../hooks/useRequestCode';
import { Button } from './Button';
import { showToast } from './Toasts';

/** Mount it as a code is sent: it counts down to when another may be asked for. */
export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const [seconds, setSeconds] = useState(RESEND_SECONDS);

  // It reads the clock, because timers stop while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => {
      const left = RESEND_SECONDS - Math.floor((Date.now() - sentAt) / SECOND);
      setSeconds(left);
      if (left <= 0) clearInterval(timer);
    }, SECOND);
    return () => clearInterval(timer);
  }, [sentAt]);

  const resend = useToastedAction(async () => {
    await requestCode(email);
    setSentAt(Date.now());
    setSeconds(RESEND_SECONDS);
    showToast(t('auth.code.resent'));
  });

  return (
    <Button
      variant="quiet"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      disabled={seconds > 0}
      isBusy={resend.isBusy}
      onPress={resend.run}
    />
  );
}
