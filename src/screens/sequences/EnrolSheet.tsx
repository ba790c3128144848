import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import { Refusal } from '../../../domain/refusal';
import { enrolLeads } from '../../../domain/sequences/calls';
import type { Sequence } from '../../../domain/sequences/sequence';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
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
  const [hadBefore, setHadBefore] = useState<Sequence>();
  const enrol = useAction(async (sequence: Sequence) => {
    const input = { sequenceId: sequence.id, leadIds: [lead.id], again: sequence === hadBefore };
    const [refused] = (await callServer(backend, enrolLeads, input)).refused;
    if (refused?.reason.code === 'enrolledBefore') return setHadBefore(sequence);
    if (refused) throw new Refusal(refused.reason);
    showToast(t('sequences.enrolled', { name: sequence.name }));
    return onClose();
  });

  function content() {
    if (!isOnServer) return <Text color="muted">{t('sequences.needsSync')}</Text>;
    if (enrol.isBusy) return <LoadingState message={t('sequences.enrolling')} />;
    if (!hadBefore) return <SequenceChoices onPick={enrol.run} />;
    return (
      <>
        <Text color="muted">{t('sequences.again.message', { name: hadBefore.name })}</Text>
        <Row wrap>
          <Button grow variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button grow label={t('sequences.again.confirm')} onPress={() => enrol.run(hadBefore)} />
        </Row>
      </>
    );
  }

  return (
    <Sheet title={t(hadBefore ? 'sequences.again.title' : 'sequences.enrol')} onClose={onClose}>
      <ErrorBanner error={enrol.error} />
      {content()}
    </Sheet>
  );
}
