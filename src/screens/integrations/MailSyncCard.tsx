import Mails from 'lucide-react-native/icons/mails';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setMailSync } from '../../../domain/integrations/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SwitchRow } from '../../components/Toggles';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import type { CardProps } from './ServiceCard';

export function MailSyncCard({ overview, onChange }: CardProps) {
  const { t } = useTranslation();
  const backend = useBackend();
  const [isSwitchingOff, setIsSwitchingOff] = useState(false);
  const set = (isOn: boolean) => callServer(backend, setMailSync, { isOn }).then(onChange);
  const switchOn = useAction(() => set(true));
  const { off, ...row } = t('integrations.mailSync', { returnObjects: true });

  return (
    <Card>
      <SwitchRow
        {...row}
        icon={Mails}
        value={overview.isMailSyncOn}
        disabled={switchOn.isBusy}
        onChange={isOn => (isOn ? switchOn.run() : setIsSwitchingOff(true))}
      />
      <ErrorBanner error={switchOn.error} />
      {isSwitchingOff && (
        <ConfirmSheet
          {...off}
          isDestructive
          onConfirm={() => set(false)}
          onClose={() => setIsSwitchingOff(false)}
        />
      )}
    </Card>
  );
}
