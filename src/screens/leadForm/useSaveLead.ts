import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { valuesIn } from '../../../domain/leadFields/uses';
import type { Lead } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { changedIdentity, changesToAlign } from '../../../domain/people/person';
import { recheckAfterSeeing, type Recheck } from '../../../domain/people/recheck';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useAsOfOpening } from '../../hooks/useAsOfOpening';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';
import { selectLead } from '../../store/selectors/leads';
import { selectRelations } from '../../store/selectors/people';
import { newId } from '../../utils/newId';
import type { DuplicateSheetProps } from './DuplicateSheet';
import { asDealOf, changesToCreate, changesToEdit, type LeadEntry } from './entry';
import type { OtherDealsSheetProps } from './OtherDealsSheet';
import { useChangesToMerge } from './useChangesToMerge';
import { latestCopyOf, useDuplicateCheck, type Findings } from './useDuplicateCheck';
import type { LeadFormState } from './useLeadForm';

/** What the form is about. With neither lead, it adds a new person. */
export interface Subject {
  /** The lead to edit. */
  lead?: Lead;
  /** A deal of the person for whom another is added. */
  earlierDeal?: Lead;
  savedWith?: Change[];
}

/** Saves the form. If it has a duplicate, or touches the person's other deals, the member decides first. */
export function useSaveLead(form: LeadFormState, { lead, earlierDeal, savedWith = [] }: Subject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const saveWithUndo = useSaveWithUndo();
  const asOfOpening = useAsOfOpening();
  const { stagesById } = useTeam();
  const [leadId] = useState(() => lead?.id ?? newId());
  const duplicates = useDuplicateCheck(leadId, lead ?? earlierDeal);
  const changesToMerge = useChangesToMerge();
  const [duplicateSheet, setDuplicateSheet] = useState<DuplicateSheetProps>();
  const [otherDealsSheet, setOtherDealsSheet] = useState<OtherDealsSheetProps>();

  function closeSheets() {
    setDuplicateSheet(undefined);
    setOtherDealsSheet(undefined);
  }

  /** Leads on to the lead `nextLeadId` if the phone has it, and otherwise back. */
  async function saveAndLeave(changes: Change[], confirmation: string, nextLeadId = '') {
    const has = (op: Change['op']) => changes.some(change => change.op === op);
    if (has('moveLead') && !has('reassignLead')) {
      await saveWithUndo(confirmation, ...changes);
    } else if (changes.length > 0) {
      await session.save(...changes);
      showToast(confirmation);
    }
    if (!navigation.isFocused()) return;
    if (!selectLead(session.store.getState(), nextLeadId)) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Lead', { leadId: nextLeadId }));
  }

  function create(entry: LeadEntry, recheck: Recheck) {
    return saveAndLeave(
      [...changesToCreate(leadId, entry, recheck), ...savedWith],
      t(entry.personId ? 'people.dealAdded' : 'leadForm.added'),
      // The rules may give it to someone whose leads the member does not see.
      entry.ownerId === null ? undefined : leadId,
    );
  }

  async function edit(edited: Lead, entry: LeadEntry, recheck: Recheck) {
    const changes = asOfOpening(changesToEdit(edited, entry, stagesById, recheck));
    const saveWith = (more: Change[]) => saveAndLeave([...changes, ...more], t('common.saved'));
    const fields = changedIdentity(edited, entry.fields);
    const { deals } = selectRelations(session.store.getState(), edited);
    const toOtherDeals = changesToAlign(deals, valuesIn(fields, entry.fields));
    if (toOtherDeals.length === 0 || !navigation.isFocused()) return saveWith([]);

    setOtherDealsSheet({
      count: toOtherDeals.length,
      fields,
      onChangeAll: () => save.run(() => saveWith(toOtherDeals)),
      onChangeOne: () => save.run(() => saveWith([])),
      onClose: closeSheets,
    });
  }

  function saveEntry(entry: LeadEntry, recheck: Recheck) {
    return lead ? edit(lead, entry, recheck) : create(entry, recheck);
  }

  function merge(entry: LeadEntry, recheck: Recheck, match: Lead) {
    const existing = latestCopyOf(match, session.store.getState());
    if (!existing) return create(entry, recheck);
    return saveAndLeave(
      changesToMerge(existing, entry, recheck),
      t('leadForm.duplicate.merged', { name: existing.name }),
      existing.id,
    );
  }

  function askAboutMatches(entry: LeadEntry, { matches, recheck }: Findings) {
    const saveAsDealOf = (match: Lead) => create(asDealOf(match, entry), recheck);
    setDuplicateSheet({
      matches,
      onSaveAnyway: () => save.run(() => saveEntry(entry, recheck)),
      onClose: closeSheets,
      // A saved lead has a history, which only a merge on the server can move.
      ...(!lead && {
        onMerge: match => save.run(() => merge(entry, recheck, match)),
        onNewDeal: match => save.run(() => saveAsDealOf(match)),
      }),
    });
  }

  const checkAndSave = form.handleSubmit(async entry => {
    const findings = await duplicates.checkQuickly(entry.fields);
    if (findings.matches.length === 0) return saveEntry(entry, findings.recheck);
    if (navigation.isFocused()) return askAboutMatches(entry, findings);
    // The member saved and left before the answer came, so a notification tells them of the match.
    return saveEntry(entry, recheckAfterSeeing([]));
  });

  // The sheets' choices run as the footer's own action, so it shows their failure and lets them leave.
  const save = useAction((work: () => Promise<unknown> = checkAndSave): Promise<unknown> => {
    closeSheets();
    return work();
  });

  return { save, duplicates, duplicateSheet, otherDealsSheet };
}
