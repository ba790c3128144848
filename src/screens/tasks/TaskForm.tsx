import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { assignableMembers, oversees } from '../../../domain/access';
import type { Task } from '../../../domain/model/task';
import { changesToSave, changeToDelete, taskDraftSchema } from '../../../domain/tasks/draft';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { newId } from '../../utils/newId';
import { LeadField } from './LeadField';

/** Edits `task`, or with none adds one. */
export function TaskForm({ task, leadId }: { task?: Task; leadId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { me, members, membersById } = useTeam();

  const { control, handleSubmit, formState } = useSchemaForm(taskDraftSchema, {
    title: task?.title ?? '',
    dueAt: task?.dueAt ?? dayjs().add(90, 'minutes').startOf('hour').valueOf(),
    assigneeId: task?.assigneeId ?? me.id,
    leadId: task?.leadId ?? leadId ?? null,
  });
  const dueField = useController({ control, name: 'dueAt' }).field;
  const assigneeField = useController({ control, name: 'assigneeId' }).field;
  const leadField = useController({ control, name: 'leadId' }).field;

  const lead = useStoreSelector(state =>
    leadField.value === null ? undefined : selectLead(state, leadField.value),
  );
  const people = assignableMembers(me, members);
  const assignee = membersById.get(assigneeField.value);
  const isLeadHidden = leadField.value !== null && !lead;
  const choosesAssignee = people.length > 1 && !isLeadHidden && !task?.done;
  const isLeadHiddenFromAssignee = lead && assignee && !oversees(assignee, lead.ownerId);
  const name = assignee?.displayName;

  const save = useAction<[]>(
    handleSubmit(async draft => {
      await session.save(...changesToSave(draft, task, newId()));
      const isGiven = draft.assigneeId !== me.id && draft.assigneeId !== task?.assigneeId;
      showToast(isGiven ? t('tasks.form.given', { name }) : t('common.saved'));
      navigation.goBack();
    }),
  );

  const removal = task && {
    action: t('tasks.form.delete'),
    title: t('tasks.form.deleteQuestion'),
    message: t('tasks.form.deleteWarning', { title: task.title }),
    async run() {
      await session.save(changeToDelete(task));
      navigation.goBack();
    },
  };

  return (
    <EditorScreen
      title={t(task ? 'tasks.form.editTitle' : 'tasks.form.addTitle')}
      subtitle={lead?.name}
      save={save}
      hasChanges={formState.isDirty}
      removal={removal}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('tasks.form.title')}
          placeholder={t('tasks.form.titleExample')}
          autoFocus={!task}
          returnKeyType="done"
        />
        <DateField
          mode="datetime"
          label={t('tasks.form.dueAt')}
          value={dueField.value}
          onChange={dueField.onChange}
        />
        {!task && !leadId && <LeadField lead={lead} onChange={leadField.onChange} />}
        {choosesAssignee && (
          <SelectField
            label={t('tasks.form.assignee')}
            hint={isLeadHiddenFromAssignee ? t('tasks.form.cannotSeeLead', { name }) : undefined}
            options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            value={assigneeField.value}
            onChange={assigneeField.onChange}
          />
        )}
      </Card>
    </EditorScreen>
  );
}
