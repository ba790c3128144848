import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { entryChanges, type EntryDetails } from '../../../domain/leads/entryDetails';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import { changesToUndo } from '../../../domain/leads/undo';
import type { ContactType } from '../../../domain/model/timeline';
import type { Change } from '../../../domain/ops/op';
import { useSession } from '../../context/session';
import { useFormat } from '../../hooks/useFormat';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { selectLead } from '../../store/selectors/leads';
import { contacting, type Attempt, type Contacting } from './contacting';

/** Puts the attempt that is being asked about on the timeline, and ends it. */
export function useAttemptLog() {
  const { t } = useTranslation();
  const { store, save } = useSession();
  const format = useFormat();
  const offerUndo = useOfferUndo();
  const lastStep = useRef(Promise.resolve());

  /** Each step waits for the one before, so two quick taps are both kept and log one entry. */
  function inTurn(step: (attempt: Attempt) => Contacting | Promise<Contacting>) {
    async function take() {
      const attempt = contacting.select(store.getState());
      if (attempt?.step === 'asking') store.dispatch(contacting.set(await step(attempt)));
    }
    lastStep.current = lastStep.current.then(take, take);
    return lastStep.current;
  }

  /** Logs it the first time, and corrects that entry after. */
  async function written(attempt: Attempt, details: EntryDetails, along: Change[] = []) {
    const { leadId, type, entry } = attempt;
    const logging: Change[] = entry
      ? entryChanges(entry, details)
      : [{ op: 'logActivity', payload: { leadId, type, ...details } }];
    const changes = [...logging, ...along];
    const opIds = await save(...changes);
    return {
      ...attempt,
      entry: { id: entry?.id ?? opIds[0] ?? '', leadId, ...details },
      undoing: [...changesToUndo(changes, opIds), ...attempt.undoing],
    };
  }

  function ended({ leadId, type, entry, undoing }: Attempt): null {
    const lead = selectLead(store.getState(), leadId);
    const dueAt = lead ? openFollowUpAt(lead) : null;
    const parts = [
      t(`contacting.logged.${type}`),
      dueAt !== null && t('contacting.nextAt', { when: format.dayAndTime(dueAt) }),
      lead?.status === 'lost' && t('common.statuses.lost'),
    ];
    if (entry) offerUndo(parts.filter(Boolean).join(' · '), undoing);
    return null;
  }

  return {
    setType: (type: ContactType) => inTurn(attempt => ({ ...attempt, type })),
    record: (details: EntryDetails) => inTurn(attempt => written(attempt, details)),
    finish: (typed: Omit<EntryDetails, 'outcome'>, along: Change[]) =>
      inTurn(async attempt => {
        const outcome = attempt.entry?.outcome ?? null;
        return ended(await written(attempt, { ...typed, outcome }, along));
      }),
    dismiss: () => inTurn(ended),
  };
}
