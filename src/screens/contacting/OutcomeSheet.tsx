import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { followUpChanges } from '../../../domain/leads/nextDates';
import type { Outcome } from '../../../domain/leads/outcomes';
import type { Lead } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { MESSAGE_CHANNELS } from '../../../domain/quickMessages/calls';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Row } from '../../components/Layout';
import { NextDateChips } from '../../components/NextDateChips';
import { OutcomeChips } from '../../components/OutcomeChips';
import { Segmented } from '../../components/Segmented';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStoreSelector } from '../../hooks/useStore';
import { selectTrueTime } from '../../store/clock';
import { selectLead } from '../../store/selectors/leads';
import type { Attempt } from './contacting';
import { EntryFields, useEntryForm } from './EntryFields';
import { Suggestion } from './Suggestion';
import { useAttemptLog } from './useAttemptLog';

/** The one sheet after a contact. An outcome logs it, a next date ends it, and closing it untouched logs nothing. */
export function OutcomeSheet({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation();
  const { leadId, type, summary, minutes, entry } = attempt;
  const lead = useStoreSelector(state => selectLead(state, leadId));
  const log = useAttemptLog();
  const form = useEntryForm(entry ?? { summary, durationMin: minutes });
  const { isDirty, dirtyFields } = form.formState;
  const outcome = entry?.outcome ?? null;

  function offerLength(length: number | null) {
    if (!dirtyFields.durationMin)
      form.resetField('durationMin', { defaultValue: String(length ?? '') });
  }
  const onLengthKnown = useEffectEvent((length: number | null) => {
    if (!entry) offerLength(length);
  });
  useEffect(() => onLengthKnown(minutes), [minutes]);

  const pick = useAction((picked: Outcome) => {
    const next = picked === outcome ? null : picked;
    offerLength(next === 'noAnswer' ? null : minutes);
    return form.handleSubmit(async typed => {
      await log.record({ ...typed, outcome: next });
      // Closing need not ask about a remark that went with the outcome.
      const remark = form.getValues('summary');
      if (remark.trim() === typed.summary) form.resetField('summary', { defaultValue: remark });
    })();
  });

  const finish = useAction((along: Change[]) =>
    form.handleSubmit(typed => log.finish(typed, along))(),
  );

  return (
    <DraftSheet
      title={t(entry ? `contacting.logged.${type}` : 'contacting.askToLog')}
      hasChanges={isDirty}
      onClose={log.dismiss}
    >
      {attempt.madeBy === 'file' && !entry && (
        <Segmented
          options={MESSAGE_CHANNELS.map(value => ({
            value,
            label: t(`leadDetail.types.${value}`),
          }))}
          value={type}
          onChange={log.setType}
        />
      )}
      <OutcomeChips type={type} leadName={lead?.name} value={outcome} onPick={pick.run} />
      <EntryFields type={type} control={form.control} />
      {lead && <StandingFollowUp lead={lead} />}
      {lead && <NextDateChips lead={lead} onPick={at => finish.run(followUpChanges(lead, at))} />}
      <ErrorBanner error={finish.error ?? pick.error} />
      <Row wrap>
        {!entry && (
          <Button grow variant="secondary" label={t('contacting.notNow')} onPress={log.dismiss} />
        )}
        {lead && <Suggestion lead={lead} outcome={outcome} onAccept={finish.run} />}
        <Button
          grow
          label={t(entry ? 'common.done' : 'contacting.logIt')}
          onPress={() => finish.run([])}
        />
      </Row>
    </DraftSheet>
  );
}

/** A contact made before a follow-up's time does not meet it. */
function StandingFollowUp({ lead: { nextFollowUpAt } }: { lead: Lead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isToCome = useStoreSelector(state => (nextFollowUpAt ?? 0) > selectTrueTime(state));
  if (nextFollowUpAt === null || !isToCome) return null;
  const when = format.dayAndTime(nextFollowUpAt);
  return <Banner icon={CalendarClock} text={t('contacting.stillDue', { when })} />;
}
