import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { mentionableOn, mentionedIn } from '../../../domain/leads/mentions';
import { ACTIVITY_LIMITS } from '../../../domain/model/timeline';
import { textSchema } from '../../../domain/schemas';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { NoteField } from './NoteField';

const noteSchema = z.object({ summary: textSchema(ACTIVITY_LIMITS.summary) });

export function NoteSheet({ leadId, onClose }: { leadId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { me, members } = useTeam();
  const saveWithUndo = useSaveWithUndo();
  const lead = useStoreSelector(state => selectLead(state, leadId));
  const colleagues = lead ? mentionableOn(lead, me, members) : [];
  const { control, handleSubmit, formState } = useSchemaForm(noteSchema, { summary: '' });

  const saveNote = useAction(
    handleSubmit(async ({ summary }) => {
      await saveWithUndo(t('leadDetail.note.saved'), {
        op: 'logActivity',
        payload: { leadId, type: 'note', summary, mentionIds: mentionedIn(summary, colleagues) },
      });
      onClose();
    }),
  );

  return (
    <DraftSheet
      title={t('leadDetail.quickLog.note')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <NoteField control={control} colleagues={colleagues} />
      <ErrorBanner error={saveNote.error} />
      <Button label={t('leadDetail.note.save')} isBusy={saveNote.isBusy} onPress={saveNote.run} />
    </DraftSheet>
  );
}
