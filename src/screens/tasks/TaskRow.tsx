import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { oversees } from '../../../domain/access';
import type { Lead } from '../../../domain/model/lead';
import type { Task } from '../../../domain/model/task';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { DueBadge } from '../../components/LeadBadges';
import { MapButton } from '../../components/MapButton';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggles';
import { Touchable } from '../../components/Touchable';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';
import { space } from '../../theme/tokens';
import { ContactIcon } from '../contacting/ContactIcons';
import { useTickTask } from './useTickTask';

interface Props {
  task: Task;
  now: number;
  /** Elsewhere the row names its lead, and a tap opens it. */
  isOnItsLead?: boolean;
}

export function TaskRow({ task, now, isOnItsLead }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useTeam();
  const tick = useTickTask();
  // A lead that the member may not see is not on the phone, so its task shows nothing of it.
  const lead = useStoreSelector(state =>
    task.leadId === null || isOnItsLead ? undefined : selectLead(state, task.leadId),
  );
  const edit = () => navigation.navigate('TaskForm', { taskId: task.id, leadId: task.leadId });
  const words = <TaskWords task={task} now={now} lead={lead} />;

  if (!oversees(me, task.assigneeId)) return <Card style={styles.readOnly}>{words}</Card>;
  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={task.done}
        aria-label={task.title}
        onPress={() => tick(task)}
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
      {!task.done && task.kind === 'call' && lead && <ContactIcon lead={lead} channel="call" />}
      {!task.done && task.place !== null && <MapButton place={task.place} />}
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

function TaskWords({ task, now, lead }: Props & { lead: Lead | undefined }) {
  const { t } = useTranslation();
  const { me } = useTeam();
  const names = useNames();
  const { kind, title, assigneeId, createdById } = task;
  const kindName = t(`tasks.kinds.${kind}`);

  function otherParty() {
    if (assigneeId !== me.id) return t('tasks.givenTo', { name: names.member(assigneeId) });
    if (createdById === null || createdById === me.id) return null;
    return t('tasks.givenBy', { name: names.member(createdById) });
  }
  const needsKind = kind !== 'todo' && kindName !== title;
  const detail = [needsKind && kindName, lead?.name, task.place, otherParty()]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Text variant="body" color={task.done ? 'muted' : 'text'} style={task.done && styles.struck}>
        {title}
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
