import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Lead } from '../../../domain/model/lead';
import { changesToSave, taskDraftSchema } from '../../../domain/tasks/draft';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DraftSheet } from '../../components/DraftSheet';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useAssigneeOptions } from '../../hooks/useAssigneeOptions';
import { useFormat } from '../../hooks/useFormat';
import { useSaveWithUndo } from '../../hooks/useOfferUndo';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { newId } from '../../utils/newId';
import { BookingTime } from './BookingTime';

const KINDS = ['visit', 'meeting'] as const;

/** Books a visit or a meeting with a lead, as a task for its owner unless another is chosen. */
export function BookingSheet({ lead, onClose }: { lead: Lead; onClose(): void }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const format = useFormat();
  const saveWithUndo = useSaveWithUndo();
  const assignees = useAssigneeOptions();

  const schema = taskDraftSchema.pick({ place: true, assigneeId: true }).extend({
    kind: z.enum(KINDS),
    dueAt: z
      .number(t('tasks.book.noTime'))
      .refine(at => at > Date.now(), t('leadDetail.followUp.past')),
  });
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    kind: 'visit',
    place: lead.address ?? '',
    assigneeId: assignees.some(({ value }) => value === lead.ownerId) ? lead.ownerId : me.id,
  });
  const kind = useController({ control, name: 'kind' }).field;
  const due = useController({ control, name: 'dueAt' });
  const assignee = useController({ control, name: 'assigneeId' }).field;

  const book = useAction<[]>(
    handleSubmit(async booking => {
      const draft = { ...booking, title: t(`tasks.kinds.${booking.kind}`), leadId: lead.id };
      await saveWithUndo(
        t(`tasks.book.booked.${booking.kind}`, { when: format.dayAndTime(booking.dueAt) }),
        ...changesToSave(draft, undefined, newId()),
      );
      onClose();
    }),
  );

  return (
    <DraftSheet
      title={t(`tasks.book.${kind.value}`)}
      hasChanges={formState.dirtyFields.place === true}
      onClose={onClose}
    >
      <Segmented
        options={KINDS.map(value => ({ value, label: t(`tasks.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <BookingTime
        value={due.field.value ?? null}
        error={due.fieldState.error?.message}
        onChange={due.field.onChange}
      />
      <FormTextField control={control} name="place" label={t('tasks.form.place')} />
      {lead.ownerId !== me.id && (
        <SelectField
          label={t('tasks.form.assignee')}
          options={assignees}
          value={assignee.value}
          onChange={assignee.onChange}
        />
      )}
      <ErrorBanner error={book.error} />
      <Button label={t('tasks.book.confirm')} isBusy={book.isBusy} onPress={book.run} />
    </DraftSheet>
  );
}
