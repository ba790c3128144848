import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import { followUpChanges } from '../../../domain/leads/nextDates';
import type { Outcome } from '../../../domain/leads/outcomes';
import { ACTIVITY_LIMITS, type ContactType } from '../../../domain/model/timeline';
import type { Change } from '../../../domain/ops/op';
import { withLatinDigits } from '../../../domain/readers/text';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Row } from '../../components/Layout';
import { NextDateChips } from '../../components/NextDateChips';
import { OutcomeChips } from '../../components/OutcomeChips';
import { FormTextField } from '../../components/TextField';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';

export interface LoggedContact {
  activityId: string;
  type: ContactType;
  summary: string;
}

interface Props extends LoggedContact {
  leadId: string;
  onClose(): void;
}

function detailsSchema(badMinutes: string) {
  return z.object({
    summary: z.string().max(ACTIVITY_LIMITS.summary),
    durationMin: z
      .string()
      .trim()
      .overwrite(withLatinDigits)
      .refine(text => /^\d*$/.test(text) && Number(text) <= ACTIVITY_LIMITS.durationMin, badMinutes)
      .transform(text => (text === '' ? null : Number(text))),
  });
}

/** The contact is saved already. All that this sheet adds to it is optional. */
export function LoggedSheet({ leadId, activityId, type, summary, onClose }: Props) {
  const { t } = useTranslation();
  const { save } = useSession();
  const format = useFormat();
  const lead = useStoreSelector(state => selectLead(state, leadId));
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [showsDetails, setShowsDetails] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(
    detailsSchema(t('leadDetail.badMinutes', { max: ACTIVITY_LIMITS.durationMin })),
    { summary, durationMin: '' },
  );
  const activity = { leadId, activityId };
  // A contact made before a follow-up's time does not meet it.
  const standingAt = lead ? openFollowUpAt(lead) : null;

  const saveOutcome = useAction(async (picked: Outcome) => {
    const next = picked === outcome ? null : picked;
    await save({ op: 'editActivity', payload: { ...activity, outcome: next } });
    setOutcome(next);
  });

  const finish = useAction((followUp: Change[]) =>
    handleSubmit(async details => {
      const edit: Change = { op: 'editActivity', payload: { ...activity, ...details } };
      await save(...(formState.isDirty ? [edit] : []), ...followUp);
      onClose();
    })(),
  );

  return (
    <DraftSheet
      title={t(`leadDetail.logged.${type}`)}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <OutcomeChips type={type} value={outcome} onPick={saveOutcome.run} />
      {showsDetails && (
        <FormTextField
          multiline
          control={control}
          name="summary"
          label={t('leadDetail.types.note')}
        />
      )}
      {showsDetails && (type === 'call' || type === 'meeting') && (
        <FormTextField
          control={control}
          name="durationMin"
          label={t('leadDetail.minutes')}
          inputMode="numeric"
        />
      )}
      {standingAt !== null && (
        <Banner text={t('leadDetail.followUp.stillSet', { when: format.dayAndTime(standingAt) })} />
      )}
      {lead && <NextDateChips lead={lead} onPick={at => finish.run(followUpChanges(lead, at))} />}
      <ErrorBanner error={finish.error ?? saveOutcome.error} />
      <Row wrap>
        {!showsDetails && (
          <Button
            grow
            variant="secondary"
            icon={Plus}
            label={t('leadDetail.addDetails')}
            onPress={() => setShowsDetails(true)}
          />
        )}
        <Button grow label={t('common.done')} onPress={() => finish.run([])} />
      </Row>
    </DraftSheet>
  );
}
