import { useTranslation } from 'react-i18next';
import { asNote, describeFields } from '../../../domain/leadFields/describe';
import { mergeFields } from '../../../domain/leadFields/merge';
import { FALLBACK_SOURCE, type LeadFields } from '../../../domain/leadFields/schema';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { editBetween } from '../../../domain/ops/leadEdit';
import type { Change } from '../../../domain/ops/op';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import type { Recheck } from './entry';

/** However long their values are, this many fields fit in one note. */
const FIELDS_PER_NOTE = 12;

/** The changes that fill an existing lead's blanks from the form, and keep the form's other values in a note. */
export function useChangesToMerge() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { workspace } = useTeam();

  return (existing: Lead, fields: LeadFields, recheck: Recheck): Change[] => {
    const leadId = existing.id;
    // The source that the form starts with says nothing about the lead.
    const source = fields.source === FALLBACK_SOURCE ? existing.source : fields.source;
    const { filled, differing } = mergeFields(existing, { ...fields, source });

    const changes: Change[] = [];
    const edit = editBetween(existing, filled);
    if (edit) changes.push({ op: 'editLead', payload: { leadId, ...edit, recheck } });
    for (const lines of chunksOf(describeFields(differing, workspace, language), FIELDS_PER_NOTE)) {
      const summary = `${t('leadForm.duplicate.noteHeading')}\n${asNote(lines)}`;
      changes.push({ op: 'logActivity', payload: { leadId, type: 'note', summary } });
    }
    return changes;
  };
}
