import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { IdentityFields } from './IdentityFields';
import { useIdentityCheck } from './useIdentityCheck';

interface Props {
  email: string;
  title: string;
  reason: string;
  onProved(): void;
}

export function ProveAddressCard({ email, title, reason, onProved }: Props) {
  const { t } = useTranslation();
  const check = useIdentityCheck({ email, hasPassword: false });
  const prove = useAction(async () => {
    if (!(await check.confirm())) return;
    showToast(t('account.prove.done'));
    onProved();
  });

  return (
    <Card icon={MailCheck} title={title}>
      <Text color="muted">{reason}</Text>
      <IdentityFields check={check} />
      <ErrorBanner error={prove.error} />
      <Button label={t('account.prove.action')} isBusy={prove.isBusy} onPress={prove.run} />
    </Card>
  );
}
