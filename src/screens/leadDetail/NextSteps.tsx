import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { contactOf } from '../../../domain/leadFields/addresses';
import type { Lead } from '../../../domain/model/lead';
import { hasPlace } from '../../../domain/tasks/ticking';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useToastedAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useScreenSelector } from '../../hooks/useStore';
import { selectLeadTasks } from '../../store/selectors/timeline';
import { space } from '../../theme/tokens';
import { useContact, type Reachable } from '../contacting/useContact';
import { BookingSheet } from '../tasks/BookingSheet';
import { TASK_ICONS } from '../tasks/taskIcons';
import { FollowUpRow } from './FollowUpRow';

/** The Tasks tab has the rest. */
const MOST_VISITS_SHOWN = 3;

interface Props {
  lead: Lead;
  now: number;
}

/** What is planned with the lead, and the ways to take it further. */
export function NextSteps({ lead, now }: Props) {
  const [isBooking, setIsBooking] = useState(false);
  const book = useCallback(() => setIsBooking(true), []);

  return (
    <Card style={styles.card}>
      <FollowUpRow lead={lead} now={now} />
      <BookedVisits lead={lead} now={now} />
      <Divider />
      <StepButtons id={lead.id} {...contactOf(lead)} onBook={book} />
      {isBooking && <BookingSheet lead={lead} onClose={() => setIsBooking(false)} />}
    </Card>
  );
}

const StepButtons = memo(({ onBook, ...lead }: Reachable & { onBook(): void }) => {
  const { t } = useTranslation();
  const sendFile = useToastedAction(useContact().sendFile);
  return (
    <Row wrap gap="xs">
      <Button
        grow
        variant="quiet"
        icon={TASK_ICONS.visit}
        label={t('tasks.book.visit')}
        onPress={onBook}
      />
      <Button
        grow
        variant="quiet"
        icon={Paperclip}
        label={t('contacting.sendFile')}
        isBusy={sendFile.isBusy}
        onPress={() => sendFile.run(lead)}
      />
    </Row>
  );
});

function BookedVisits({ lead: { id: leadId }, now }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const tasks = useScreenSelector(state => selectLeadTasks(state, leadId));
  const visits = tasks.filter(({ done, kind }) => !done && hasPlace(kind));

  return visits
    .slice(0, MOST_VISITS_SHOWN)
    .map(visit => (
      <ListRow
        key={visit.id}
        icon={TASK_ICONS[visit.kind]}
        tone={visit.dueAt > now ? 'accent' : 'danger'}
        title={`${t(`tasks.kinds.${visit.kind}`)} · ${format.dayAndTime(visit.dueAt, now)}`}
        detail={visit.place ?? undefined}
        onPress={() => navigation.navigate('TaskForm', { taskId: visit.id, leadId })}
      />
    ));
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
});
