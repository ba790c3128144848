import { useTranslation } from 'react-i18next';
import { asNote, describeFields } from '../../../domain/leadFields/describe';
import type { Lead } from '../../../domain/model/lead';
import { firstOpenStage } from '../../../domain/model/workspace';
import { editBetween } from '../../../domain/ops/leadEdit';
import type { Change } from '../../../domain/ops/op';
import { mergeInto } from '../../../domain/people/merge';
import type { Recheck } from '../../../domain/people/recheck';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import { changesToNote, type LeadEntry } from './entry';

/** The changes that fill an existing lead's blanks from the form, and keep the form's other values in a note. */
export function useChangesToMerge() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me, workspace, stages } = useTeam();
  const names = useNames();

  return (existing: Lead, entry: LeadEntry, recheck: Recheck): Change[] => {
    const leadId = existing.id;
    const { filled, differing } = mergeInto(existing, entry.fields);
    const edit = editBetween(existing, filled);

    const lines = describeFields(differing, workspace, language);
    // The stage and the owner that every form starts with say nothing about the lead.
    const { stageId, ownerId } = entry;
    if (stageId !== existing.stageId && stageId !== firstOpenStage(stages).id)
      lines.push({ label: t('common.fields.stageId'), value: names.stage(stageId) });
    if (ownerId !== null && ownerId !== existing.ownerId && ownerId !== me.id)
      lines.push({ label: t('common.fields.ownerId'), value: names.member(ownerId) });

    const changes: Change[] = [];
    if (edit) changes.push({ op: 'editLead', payload: { leadId, ...edit, recheck } });
    if (lines.length > 0) {
      const heading = t('leadForm.duplicate.noteHeading');
      changes.push(...changesToNote(leadId, `${heading}\n${asNote(lines)}`));
    }
    return [...changes, ...changesToNote(leadId, entry.note)];
  };
}
