import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LEAD_STATUSES, type LeadStatus } from '../../../domain/leadFields/schema';
import type { Lead } from '../../../domain/model/lead';
import type { Stage } from '../../../domain/model/workspace';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LostReasonSheet } from '../../components/LostReasonSheet';
import { SelectField } from '../../components/SelectField';
import { useTeam } from '../../context/team';
import type { LeadFormState } from './useLeadForm';

/** The two go together: a lost stage makes the status Lost, and the status Lost offers that stage. */
export function StageAndStatus({ form, lead }: { form: LeadFormState; lead?: Lead }) {
  const { t } = useTranslation();
  const { stages, stagesById } = useTeam();
  const { control, setValue } = form;
  const { field: stageId } = useController({ control, name: 'stageId' });
  const { field: status } = useController({ control, name: 'status' });
  const [statusIfRevived, setStatusIfRevived] = useState<LeadStatus>('warm');
  const [offeredStage, setOfferedStage] = useState<Stage>();
  const [stageAwaitingReason, setStageAwaitingReason] = useState<Stage>();

  const isInLostStage = stagesById.get(stageId.value)?.kind === 'lost';
  const statuses = isInLostStage ? [status.value] : LEAD_STATUSES;

  function enter(next: Stage, lostReason: string | null) {
    setStageAwaitingReason(undefined);
    stageId.onChange(next.id);
    setValue('lostReason', lostReason);
    if (next.kind === 'lost') {
      if (status.value !== 'lost') setStatusIfRevived(status.value);
      status.onChange('lost');
    } else if (isInLostStage) {
      status.onChange(statusIfRevived);
    }
  }

  function pickStage(id: string) {
    setOfferedStage(undefined);
    const next = stagesById.get(id);
    if (!next || id === stageId.value) return;
    const isMove = lead !== undefined && lead.stageId !== next.id;
    if (isMove && next.kind === 'lost') setStageAwaitingReason(next);
    else enter(next, null);
  }

  function pickStatus(next: LeadStatus) {
    status.onChange(next);
    if (next === 'lost' && !isInLostStage)
      setOfferedStage(stages.find(each => each.kind === 'lost'));
  }

  return (
    <>
      <SelectField
        label={t('common.fields.stageId')}
        options={stages.map(stage => ({ value: stage.id, label: stage.name }))}
        value={stageId.value}
        onChange={pickStage}
      />
      <SelectField
        label={t('common.fields.status')}
        hint={isInLostStage ? t('leadForm.lost.statusHint') : undefined}
        options={statuses.map(value => ({ value, label: t(`common.statuses.${value}`) }))}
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
      {stageAwaitingReason && (
        <LostReasonSheet
          onDone={reason => enter(stageAwaitingReason, reason)}
          onClose={() => setStageAwaitingReason(undefined)}
        />
      )}
    </>
  );
}
