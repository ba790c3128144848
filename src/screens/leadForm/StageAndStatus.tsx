import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAD_STATUSES, type LeadStatus } from '../../../domain/leadFields/schema';
import { stageFields } from '../../../domain/leads/standing';
import type { Lead } from '../../../domain/model/lead';
import type { Stage, StageKind } from '../../../domain/model/workspace';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LeaveWonSheet } from '../../components/LeaveWonSheet';
import { LostReasonSheet } from '../../components/LostReasonSheet';
import { SelectField } from '../../components/SelectField';
import { useTeam } from '../../context/team';
import type { LeadFormState } from './useLeadForm';

const STATUSES_IN: Record<StageKind, readonly LeadStatus[]> = {
  open: LEAD_STATUSES,
  won: LEAD_STATUSES.filter(status => status !== 'lost'),
  lost: ['lost'],
};

/** The two go together: a lost stage makes the status Lost, and the status Lost offers that stage. */
export function StageAndStatus({ form, lead }: { form: LeadFormState; lead?: Lead }) {
  const { t } = useTranslation();
  const { stages, stagesById } = useTeam();
  const { control, setValue } = form;
  const { field: stageId } = useController({ control, name: 'stageId' });
  const { field: status } = useController({ control, name: 'status' });
  const followClose = useFollowUpEnding(form, lead);
  const [statusIfRevived, setStatusIfRevived] = useState(lead?.statusBeforeLost ?? 'warm');
  const [offeredStage, setOfferedStage] = useState<Stage>();
  const [stageEndingWin, setStageEndingWin] = useState<Stage>();
  const [stageAwaitingReason, setStageAwaitingReason] = useState<Stage>();

  const stage = stagesById.get(stageId.value);
  const kind = stage?.kind ?? 'open';

  function settle(nextStage: Stage | undefined, nextStatus: LeadStatus) {
    if (status.value !== 'lost') setStatusIfRevived(status.value);
    status.onChange(nextStatus);
    followClose(nextStage, nextStatus);
  }

  function enter(next: Stage, lostReason: string | null) {
    setStageAwaitingReason(undefined);
    stageId.onChange(next.id);
    setValue('lostReason', lostReason);
    const isRevived = status.value === 'lost' && (kind === 'lost' || next.kind === 'won');
    if (next.kind === 'lost') settle(next, 'lost');
    else settle(next, isRevived ? statusIfRevived : status.value);
  }

  function moveTo(next: Stage) {
    const isMove = lead !== undefined && lead.stageId !== next.id;
    if (isMove && next.kind === 'lost') setStageAwaitingReason(next);
    else enter(next, null);
  }

  function pickStage(id: string) {
    setOfferedStage(undefined);
    const next = stagesById.get(id);
    if (!next || id === stageId.value) return;
    const holdsWin = lead !== undefined && lead.wonAt !== null && kind === 'won';
    if (holdsWin && next.kind !== 'won') setStageEndingWin(next);
    else moveTo(next);
  }

  function pickStatus(next: LeadStatus) {
    settle(stage, next);
    if (next === 'lost' && kind !== 'lost')
      setOfferedStage(stages.find(each => each.kind === 'lost'));
  }

  return (
    <>
      <SelectField
        label={t('common.fields.stageId')}
        options={stages.map(({ id, name }) => ({ value: id, label: name }))}
        value={stageId.value}
        onChange={pickStage}
      />
      <SelectField
        label={t('common.fields.status')}
        hint={kind === 'lost' ? t('leadForm.lost.statusHint') : undefined}
        options={STATUSES_IN[kind].map(value => ({ value, label: t(`common.statuses.${value}`) }))}
        value={status.value}
        onChange={pickStatus}
      />
      {offeredStage && (
        <ConfirmSheet
          title={t('leadForm.lost.title', { stage: offeredStage.name })}
          message={t('leadForm.lost.message')}
          confirmLabel={t('leadForm.lost.move', { stage: offeredStage.name })}
          cancelLabel={t('leadForm.lost.stay')}
          onConfirm={() => pickStage(offeredStage.id)}
          onClose={() => setOfferedStage(undefined)}
        />
      )}
      {stageEndingWin && (
        <LeaveWonSheet
          count={1}
          onConfirm={() => moveTo(stageEndingWin)}
          onClose={() => setStageEndingWin(undefined)}
        />
      )}
      {stageAwaitingReason && (
        <LostReasonSheet
          onDone={reason => enter(stageAwaitingReason, reason)}
          onClose={() => setStageAwaitingReason(undefined)}
        />
      )}
    </>
  );
}

/**
 * Closing a deal ends the follow-up that it had, so the form shows it cleared, and
 * puts it back if the member thinks again. One that they set in this form stands.
 */
function useFollowUpEnding({ getValues, setValue }: LeadFormState, lead: Lead | undefined) {
  const [hasEnded, setHasEnded] = useState(false);

  return (stage: Stage | undefined, status: LeadStatus) => {
    if (!stage || !lead || lead.nextFollowUpAt === null) return;
    const closes =
      stageFields(lead, stage, Date.now()).nextFollowUpAt === null ||
      (status === 'lost' && lead.status !== 'lost');
    const shown = getValues('nextFollowUpAt');
    const isUntouched = shown === (hasEnded ? null : lead.nextFollowUpAt);
    if (!isUntouched) return;
    setHasEnded(closes);
    setValue('nextFollowUpAt', closes ? null : lead.nextFollowUpAt);
  };
}
