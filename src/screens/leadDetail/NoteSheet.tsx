import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ACTIVITY_LIMITS } from '../../../domain/model/timeline';
import { textSchema } from '../../../domain/schemas';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const noteSchema = z.object({ summary: textSchema(ACTIVITY_LIMITS.summary) });

export function NoteSheet({ leadId, onClose }: { leadId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { save } = useSession();
  const { control, handleSubmit, formState } = useSchemaForm(noteSchema, { summary: '' });
  const saveNote = useAction(
    handleSubmit(async ({ summary }) => {
      await save({ op: 'logActivity', payload: { leadId, type: 'note', summary } });
      showToast(t('leadDetail.note.saved'));
      onClose();
    }),
  );

  return (
    <DraftSheet
      title={t('leadDetail.quickLog.note')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        multiline
        control={control}
        name="summary"
        label={t('leadDetail.types.note')}
        hint={t('leadDetail.note.hint')}
      />
      <ErrorBanner error={saveNote.error} />
      <Button label={t('leadDetail.note.save')} isBusy={saveNote.isBusy} onPress={saveNote.run} />
    </DraftSheet>
  );
}
