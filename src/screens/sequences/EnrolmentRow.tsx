import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { stopEnrolment } from '../../../domain/sequences/calls';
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
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

const TONES = { active: 'info', done: 'success', stopped: 'muted', failed: 'danger' } as const;

export function EnrolmentRow({ enrolment }: { enrolment: Enrolment }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const note = useNote(enrolment);
  const [isStopping, setIsStopping] = useState(false);
  const { leadId, sequenceId, sequenceName: name, status, stepIndex, stepCount } = enrolment;

  return (
    <Column gap="xs">
      <ListRow
        title={name}
        detail={t('sequences.progress', { done: stepIndex, total: stepCount })}
        badge={<Badge tone={TONES[status]} label={t(`sequences.statuses.${status}`)} />}
      />
      <ProgressBar fraction={stepIndex / stepCount} tone={TONES[status]} />
      {note && (
        <Row>
          <Column grow>
            <Text variant="caption" color={enrolment.heldBy ? 'warning' : 'muted'}>
              {note}
            </Text>
          </Column>
          {status === 'active' && (
            <Button
              variant="quiet"
              label={t('sequences.stop.action')}
              aria-label={t('sequences.stop.label', { name })}
              onPress={() => setIsStopping(true)}
            />
          )}
        </Row>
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
