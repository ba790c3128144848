import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { entryChanges } from '../../../domain/leads/entryDetails';
import { CONTACT_TYPES, type Activity } from '../../../domain/model/timeline';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DraftSheet } from '../../components/DraftSheet';
import { Row } from '../../components/Layout';
import { OutcomeChips } from '../../components/OutcomeChips';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { EntryFields, useEntryForm } from '../contacting/EntryFields';

/** Corrects or removes a call, meeting, message or note that the member logged. */
export function EditEntrySheet({ entry, onClose }: { entry: Activity; onClose(): void }) {
  const { t } = useTranslation();
  const { save } = useSession();
  const { control, handleSubmit, formState, setError } = useEntryForm(entry);
  const [outcome, setOutcome] = useState(entry.outcome);
  const [isRemoving, setIsRemoving] = useState(false);
  const contactType = CONTACT_TYPES.find(type => type === entry.type);

  const saveEdit = useAction(
    handleSubmit(async typed => {
      if (!contactType && typed.summary === '')
        return setError('summary', { message: t('common.required') });
      await save(...entryChanges(entry, { ...typed, outcome }));
      showToast(t('common.saved'));
      onClose();
    }),
  );

  async function remove() {
    await save({ op: 'removeActivity', payload: { leadId: entry.leadId, activityId: entry.id } });
    showToast(t('leadDetail.entry.removed'));
    onClose();
  }

  return (
    <>
      <DraftSheet
        title={t('leadDetail.entry.edit', { entry: t(`leadDetail.types.${entry.type}`) })}
        hasChanges={formState.isDirty || outcome !== entry.outcome}
        onClose={onClose}
      >
        {contactType ? (
          <>
            <OutcomeChips
              type={contactType}
              value={outcome}
              onPick={picked => setOutcome(picked === outcome ? null : picked)}
            />
            <EntryFields type={contactType} control={control} />
          </>
        ) : (
          <FormTextField
            multiline
            control={control}
            name="summary"
            label={t('leadDetail.types.note')}
          />
        )}
        <ErrorBanner error={saveEdit.error} />
        <Row wrap>
          <Button
            grow
            variant="danger"
            icon={Trash}
            label={t('leadDetail.entry.remove')}
            onPress={() => setIsRemoving(true)}
          />
          <Button grow label={t('common.save')} isBusy={saveEdit.isBusy} onPress={saveEdit.run} />
        </Row>
      </DraftSheet>
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('leadDetail.entry.removeQuestion')}
          message={t('leadDetail.entry.removeWarning')}
          confirmLabel={t('leadDetail.entry.confirmRemove')}
          onConfirm={remove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
