import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../domain/model/lead';
import type { Change } from '../../../domain/ops/op';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { newId } from '../../utils/newId';
import type { DuplicateSheetProps } from './DuplicateSheet';
import { changesToEdit, changeToCreate, type LeadEntry } from './entry';
import { useChangesToMerge } from './useChangesToMerge';
import { useDuplicateCheck, type Findings } from './useDuplicateCheck';
import type { LeadFormState } from './useLeadForm';

type CheckedEntry = Findings & { entry: LeadEntry };

/** Saves the form as a new lead or as an edit of `lead`. If it has a duplicate, the member decides first. */
export function useSaveLead(form: LeadFormState, lead: Lead | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { stagesById } = useTeam();
  const [leadId] = useState(() => lead?.id ?? newId());
  const duplicates = useDuplicateCheck(leadId, lead);
  const changesToMerge = useChangesToMerge();
  const [undecided, setUndecided] = useState<CheckedEntry | null>(null);

  async function saveAndLeave(changes: Change[], confirmation: string) {
    if (changes.length > 0) {
      await session.save(...changes);
      showToast(confirmation);
    }
    if (navigation.isFocused()) navigation.goBack();
  }

  function saveEntry({ entry, recheck }: CheckedEntry) {
    return lead
      ? saveAndLeave(changesToEdit(lead, entry, stagesById, recheck), t('common.saved'))
      : saveAndLeave([changeToCreate(leadId, entry, recheck)], t('leadForm.added'));
  }

  function merge({ entry, recheck }: CheckedEntry, existing: Lead) {
    return saveAndLeave(
      changesToMerge(existing, entry.fields, recheck),
      t('leadForm.duplicate.merged', { name: existing.name }),
    );
  }

  const checkAndSave = form.handleSubmit(async entry => {
    const checked = { entry, ...(await duplicates.checkQuickly(entry.fields)) };
    if (checked.matches.length === 0) return saveEntry(checked);
    if (navigation.isFocused()) return setUndecided(checked);
    // The member saved and left before the answer came, so a notification tells them of the match.
    return saveEntry({ ...checked, recheck: { seenLeadIds: [] } });
  });

  // The sheet's choices run as the footer's own action, so it shows their failure and lets them leave.
  const save = useAction((work: () => Promise<unknown> = checkAndSave) => {
    setUndecided(null);
    return work();
  });

  const duplicateSheet: DuplicateSheetProps | null = undecided && {
    matches: undecided.matches,
    onSaveAnyway: () => save.run(() => saveEntry(undecided)),
    // A saved lead has a history of its own, which a merge would leave behind.
    onMerge: lead ? undefined : existing => save.run(() => merge(undecided, existing)),
    onClose: () => setUndecided(null),
  };

  return { save, duplicates, duplicateSheet };
}
