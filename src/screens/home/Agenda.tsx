import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeadFilter } from '../../../domain/leads/filter';
import type { Overview } from '../../../domain/leads/overview';
import type { Lead } from '../../../domain/model/lead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useShowLeads } from '../../hooks/useShowLeads';
import { useScreenSelector } from '../../hooks/useStore';
import { selectOpenTasks } from '../../store/selectors/timeline';
import { size, space } from '../../theme/tokens';
import { useClock } from '../leads/Clock';
import { LeadRow } from '../leads/LeadRow';
import { TaskRow } from '../tasks/TaskRow';
import { TeamTodayCard } from '../team/TeamTodayCard';
import { daysTasks } from './daysTasks';

/**
 * Who is waiting, who is due, and where the member has to be. A part with nothing in it
 * is left out. The team's day comes second, so that it is near and hides no first call.
 */
export function Agenda({ overview: { awaitingContact, today, overdue } }: { overview: Overview }) {
  const { t } = useTranslation();
  const lists: LeadsProps[] = [
    {
      title: t('home.awaitingContact'),
      leads: awaitingContact,
      mostShown: 3,
      filter: { isAwaitingContact: true },
    },
    today.length > 0
      ? { title: t('home.today'), leads: today, mostShown: 5, filter: { followUp: 'today' } }
      : { title: t('home.earlier'), leads: overdue, mostShown: 3, filter: { followUp: 'overdue' } },
  ];
  const [first, second] = lists.filter(list => list.leads.length > 0);
  return (
    <>
      {first ? <LeadsCard {...first} /> : <Tasks />}
      <TeamTodayCard />
      {second && <LeadsCard {...second} />}
      {first && <Tasks />}
    </>
  );
}

interface LeadsProps {
  title: string;
  leads: readonly Lead[];
  mostShown: number;
  /** Finds the same leads on the Leads tab. */
  filter: LeadFilter;
}

function LeadsCard({ title, leads, mostShown, filter }: LeadsProps) {
  const showLeads = useShowLeads();
  return (
    <Card style={styles.card}>
      <Heading title={title}>
        {leads.length > mostShown && (
          <ViewAll count={leads.length} onPress={() => showLeads(filter)} />
        )}
      </Heading>
      {leads.slice(0, mostShown).map(lead => (
        <LeadRow key={lead.id} lead={lead} />
      ))}
    </Card>
  );
}

const Tasks = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useTeam();
  const now = useClock();
  const open = useScreenSelector(selectOpenTasks);
  const { shown, count } = useMemo(() => daysTasks(open, me.id, now), [open, me.id, now]);
  if (count === 0) return null;
  return (
    <Column>
      <Heading title={t('home.tasks')}>
        {count > shown.length && (
          <ViewAll count={count} onPress={() => navigation.navigate('Tabs', { screen: 'Tasks' })} />
        )}
      </Heading>
      <Column gap="sm">
        {shown.map(task => (
          <TaskRow key={task.id} task={task} now={now} />
        ))}
      </Column>
    </Column>
  );
});

function Heading({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Row wrap spread style={styles.heading}>
      <Text variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

function ViewAll({ count, onPress }: { count: number; onPress(): void }) {
  const { t } = useTranslation();
  return <Button variant="quiet" label={t('home.viewAll', { count })} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  heading: { minHeight: size.target, rowGap: 0, paddingLeft: space.lg, paddingRight: space.sm },
  title: { flexShrink: 1, paddingVertical: 10 },
});
