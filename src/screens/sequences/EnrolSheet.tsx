import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { Refusal } from '../../../domain/refusal';
import { enrolLeads } from '../../../domain/sequences/calls';
import type { Sequence } from '../../../domain/sequences/sequence';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { LoadingState } from '../../components/States';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { SequenceChoices } from './SequencePicker';
import { useServerCopy } from './useServerCopy';

export function EnrolSheet({ lead, onClose }: { lead: Lead; onClose(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const isOnServer = useServerCopy(lead) !== undefined;
  const enrol = useAction(async ({ id: sequenceId, name }: Sequence) => {
    const { refused } = await callServer(backend, enrolLeads, { sequenceId, leadIds: [lead.id] });
    if (refused[0]) throw new Refusal(refused[0].reason);
    showToast(t('sequences.enrolled', { name }));
    onClose();
  });

  return (
    <Sheet title={t('sequences.enrol')} onClose={onClose}>
      <ErrorBanner error={enrol.error} />
      {!isOnServer && <Text color="muted">{t('sequences.needsSync')}</Text>}
      {enrol.isBusy && <LoadingState message={t('sequences.enrolling')} />}
      {isOnServer && !enrol.isBusy && <SequenceChoices onPick={enrol.run} />}
    </Sheet>
  );
}
