import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../../domain/model/lead';
import { restoreLead } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { failureOf } from '../../../api/failure';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toasts';
import { useTeam } from '../../../context/team';
import { useAction } from '../../../hooks/useAction';
import { useBackend } from '../../../hooks/useBackend';
import { useErrorText } from '../../../hooks/useErrorText';

interface Props {
  lead: Lead;
  onRestored(): void;
  onClose(): void;
}

export function RestoreSheet({ lead, onRestored, onClose }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const errorText = useErrorText();
  const owner = useTeam().membersById.get(lead.ownerId);
  const [twinWarning, setTwinWarning] = useState<string | null>(null);
  const isWarned = twinWarning !== null;

  const restore = useAction(async () => {
    try {
      await callServer(backend, restoreLead, { leadId: lead.id, acceptsDuplicate: isWarned });
    } catch (error) {
      const failure = failureOf(error);
      if (failure.kind !== 'refused' || failure.reason.code !== 'hasTwin') throw error;
      setTwinWarning(errorText(error));
      return;
    }
    showToast(t('setup.deleted.restored'));
    onRestored();
    onClose();
  });

  return (
    <Sheet title={t('setup.deleted.restoreTitle', { name: lead.name })} onClose={onClose}>
      <Text color="muted">
        {owner?.active
          ? t('setup.deleted.toOwner', { name: owner.displayName })
          : t('setup.deleted.toYou')}
      </Text>
      {isWarned && <Banner tone="warning" text={twinWarning} />}
      <ErrorBanner error={restore.error} />
      <Row wrap>
        <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          grow
          label={t(isWarned ? 'setup.deleted.restoreAnyway' : 'setup.deleted.restoreLead')}
          isBusy={restore.isBusy}
          onPress={restore.run}
        />
      </Row>
    </Sheet>
  );
}
