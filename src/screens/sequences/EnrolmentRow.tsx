import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/refusal';
import { enrolLeads, stopEnrolment } from '../../../domain/sequences/calls';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { MINUTE } from '../../../domain/time';
import { callServer } from '../../api/callServer';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useToastedAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

const TONES = {
  active: 'info',
  held: 'warning',
  done: 'success',
  stopped: 'muted',
  failed: 'danger',
} as const;

export function EnrolmentRow({ enrolment }: { enrolment: Enrolment }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const note = useNote(enrolment);
  const [isStopping, setIsStopping] = useState(false);
  const { leadId, sequenceId, sequenceName: name, status, stepIndex, stepCount } = enrolment;
  const standing = enrolment.heldBy ? 'held' : status;
  const resume = useToastedAction(async () => {
    const { refused } = await callServer(backend, enrolLeads, { sequenceId, leadIds: [leadId] });
    if (refused[0]) throw new Refusal(refused[0].reason);
  });

  return (
    <Column gap="xs">
      <ListRow
        title={name}
        detail={t('sequences.progress', { done: stepIndex, total: stepCount })}
        badge={<Badge tone={TONES[standing]} label={t(`sequences.statuses.${standing}`)} />}
      />
      <ProgressBar fraction={stepIndex / stepCount} tone={TONES[standing]} />
      {note && (
        <Row>
          <Column grow>
            <Text variant="caption" color={enrolment.heldBy ? 'warning' : 'muted'}>
              {note}
            </Text>
          </Column>
          {(status === 'active' || status === 'failed') && (
            <Button
              variant="quiet"
              label={t('sequences.stop.action')}
              aria-label={t('sequences.stop.label', { name })}
              onPress={() => setIsStopping(true)}
            />
          )}
        </Row>
      )}
      {status === 'failed' && (
        <Button
          label={t('sequences.resume.action')}
          aria-label={t('sequences.resume.label', { name })}
          isBusy={resume.isBusy}
          onPress={resume.run}
        />
      )}
      {isStopping && (
        <ConfirmSheet
          isDestructive
          title={t('sequences.stop.title')}
          message={t('sequences.stop.message', { name })}
          confirmLabel={t('sequences.stop.confirm')}
          onConfirm={() => callServer(backend, stopEnrolment, { leadId, sequenceId })}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Column>
  );
}

/** What happens next, or why nothing will. Null for a finished enrolment. */
function useNote({ status, stopReason, heldBy, nextRunAt, claimedStepId, failures }: Enrolment) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (stopReason) return t(`sequences.stopReasons.${stopReason}`);
  if (status === 'failed') return t('sequences.failed');
  if (heldBy) return t(`sequences.holds.${heldBy}`);
  if (nextRunAt === null) return null;
  if (claimedStepId || nextRunAt <= now + MINUTE) return t('sequences.nextStepNow');
  const when = format.dayAndTime(nextRunAt, now);
  return t(failures > 0 ? 'sequences.nextTry' : 'sequences.nextStep', { when });
}
