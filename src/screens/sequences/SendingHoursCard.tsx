import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSendingHours } from '../../../domain/sequences/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { TimeOfDayField } from '../notifications/TimeOfDayField';

export function SendingHoursCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end } = useTeam().workspace.sendingHours;
  const [isEditing, setIsEditing] = useState(false);
  const inWords = (time: string) => format.time(dayjs(`2000-01-01T${time}`).valueOf());

  return (
    <Card>
      <ListRow
        icon={Clock}
        title={t('sequences.hours.title')}
        detail={
          start === end
            ? t('sequences.hours.allDay')
            : t('sequences.hours.span', { start: inWords(start), end: inWords(end) })
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <HoursSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function HoursSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const { sendingHours, timeZone } = useTeam().workspace;
  const [hours, setHours] = useState(sendingHours);
  const save = useAction(() => callServer(backend, saveSendingHours, hours).then(onClose));

  return (
    <Sheet title={t('sequences.hours.title')} onClose={onClose}>
      <Text color="muted">{t('sequences.hours.explanation', { timeZone })}</Text>
      {(['start', 'end'] as const).map(name => (
        <TimeOfDayField
          key={name}
          label={t(`sequences.hours.${name}`)}
          value={hours[name]}
          onChange={time => setHours({ ...hours, [name]: time })}
        />
      ))}
      <ErrorBanner error={save.error} />
      <Button
        label={t(save.error ? 'common.retry' : 'common.save')}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </Sheet>
  );
}
