import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../../domain/model/lead';
import { restoreLead } from '../../../../domain/setup/calls';
import { callServer } from '../../../api/callServer';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showToast } from '../../../components/Toasts';
import { useTeam } from '../../../context/team';
import { useBackend } from '../../../hooks/useBackend';

interface Props {
  lead: Lead;
  onRestored(): void;
  onClose(): void;
}

export function RestoreSheet({ lead, onRestored, onClose }: Props) {
  const { t } = useTranslation();
  const backend = useBackend();
  const owner = useTeam().membersById.get(lead.ownerId);

  async function restore() {
    await callServer(backend, restoreLead, { leadId: lead.id });
    showToast(t('setup.deleted.restored'));
    onRestored();
  }
  return (
    <ConfirmSheet
      title={t('setup.deleted.restoreTitle', { name: lead.name })}
      message={
        owner?.active
          ? t('setup.deleted.toOwner', { name: owner.displayName })
          : t('setup.deleted.toYou')
      }
      confirmLabel={t('setup.deleted.restoreLead')}
      onConfirm={restore}
      onClose={onClose}
    />
  );
}
