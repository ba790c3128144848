import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { oversees } from '../../../domain/access';
import type { Lead } from '../../../domain/model/lead';
import type { Task } from '../../../domain/model/task';
import { changeToTick } from '../../../domain/tasks/draft';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { DueBadge } from '../../components/LeadBadges';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggles';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../context/session';
import { useTeam } from '../../context/team';
import { useToastedAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { space } from '../../theme/tokens';

interface Props {
  task: Task;
  now: number;
  /** Named on the row, and opened by a tap on it. */
  lead?: Lead;
  onDone?(task: Task): void;
}

export function TaskRow({ task, now, lead, onDone }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { save } = useSession();
  const { me } = useTeam();
  const tick = useToastedAction(async () => {
    await save(changeToTick(task, !task.done));
    if (!task.done) onDone?.(task);
  });
  const edit = () =>
    navigation.navigate('TaskForm', { taskId: task.id, leadId: task.leadId ?? undefined });
  const words = <TaskWords task={task} now={now} lead={lead} />;

  if (!oversees(me, task.assigneeId)) return <Card style={styles.readOnly}>{words}</Card>;
  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        aria-label={task.title}
        onPress={() => tick.run()}
        style={styles.tick}
      >
        <Tick isChecked={task.done} />
      </Touchable>
      <Touchable
        onPress={lead ? () => navigation.navigate('Lead', { leadId: lead.id }) : edit}
        style={styles.words}
      >
        {words}
      </Touchable>
      <IconButton
        bare
        icon={Pencil}
        color="muted"
        label={t('tasks.editNamed', { title: task.title })}
        onPress={edit}
      />
    </Card>
  );
}

function TaskWords({ task, now, lead }: Props) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const name = useNames().member(task.assigneeId);
  const detail = [lead?.name, task.assigneeId !== me.id && t('tasks.givenTo', { name })]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Text variant="body" color={task.done ? 'muted' : 'text'} style={task.done && styles.struck}>
        {task.title}
      </Text>
      {detail !== '' && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      <Row style={styles.when}>
        <WhenBadge task={task} now={now} />
      </Row>
    </>
  );
}

function WhenBadge({ task: { dueAt, doneAt }, now }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (doneAt !== null)
    return <Badge tone="success" label={t('tasks.doneOn', { day: format.nearDay(doneAt, now) })} />;
  return <DueBadge dueAt={dueAt} now={now} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs },
  readOnly: { gap: 0, paddingVertical: space.md },
  tick: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, paddingVertical: space.sm, paddingLeft: space.xs },
  struck: { textDecorationLine: 'line-through' },
  when: { marginTop: space.xs },
});
