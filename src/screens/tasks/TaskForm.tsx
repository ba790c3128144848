import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { assignableMembers, canDeleteTask, oversees } from '../../../domain/access';
import { TASK_KINDS, type Task } from '../../../domain/model/task';
import { changesToSave, changeToDelete, taskDraftSchema } from '../../../domain/tasks/draft';
import { hasPlace } from '../../../domain/tasks/ticking';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { EditorScreen } from '../../components/EditorScreen';
import { Segmented } from '../../components/Segmented';
import { SelectField } from '../../components/SelectField';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useAsOfOpening } from '../../hooks/useAsOfOpening';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { newId } from '../../utils/newId';
import { LeadField } from './LeadField';
import { TaskStanding } from './TaskStanding';

interface Props {
  /** The task to edit, as it was when the form opened. With none, the form adds one. */
  task?: Task;
  /** The same task as it stands now. */
  latest?: Task;
  /** The lead of a new task. */
  leadId?: string | null;
}

export function TaskForm({ task, latest, leadId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const asOfOpening = useAsOfOpening();
  const { me, members, membersById } = useTeam();

  const { control, handleSubmit, formState } = useSchemaForm(taskDraftSchema, {
    kind: task?.kind ?? 'todo',
    title: task?.title ?? '',
    place: task?.place ?? '',
    dueAt: task?.dueAt ?? dayjs().add(90, 'minutes').startOf('hour').valueOf(),
    assigneeId: task?.assigneeId ?? me.id,
    leadId: task?.leadId ?? leadId ?? null,
  });
  const kindField = useController({ control, name: 'kind' }).field;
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
      const place = hasPlace(draft.kind) ? draft.place : null;
      await session.save(...asOfOpening(changesToSave({ ...draft, place }, task, newId())));
      const changesHands = draft.assigneeId !== (task?.assigneeId ?? me.id);
      if (changesHands && latest?.done) showToast(t('tasks.form.doneMeanwhile'), 'warning');
      else if (changesHands && draft.assigneeId !== me.id)
        showToast(t('tasks.form.given', { name }));
      else showToast(t('common.saved'));
      navigation.goBack();
    }),
  );

  const removalOf = (saved: Task) => ({
    action: t('tasks.form.delete'),
    title: t('tasks.form.deleteQuestion'),
    message: t('tasks.form.deleteWarning', { title: saved.title }),
    async run() {
      await session.save(changeToDelete(saved));
      navigation.goBack();
    },
  });

  return (
    <EditorScreen
      title={t(task ? 'tasks.form.editTitle' : 'tasks.form.addTitle')}
      subtitle={task ? undefined : lead?.name}
      save={save}
      hasChanges={formState.isDirty}
      removal={latest && canDeleteTask(me, latest) ? removalOf(latest) : undefined}
    >
      {latest && <TaskStanding task={latest} lead={lead} />}
      <Segmented
        options={TASK_KINDS.map(value => ({ value, label: t(`tasks.kinds.${value}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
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
        {hasPlace(kindField.value) && (
          <FormTextField control={control} name="place" label={t('tasks.form.place')} />
        )}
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
