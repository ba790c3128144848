import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../domain/model/member';
import { rangeOfDays } from '../../../domain/reports/range';
import { isAway } from '../../../domain/team/away';
import { setAway } from '../../../domain/team/calls';
import { callServer } from '../../api/callServer';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { showToast } from '../../components/Toasts';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';

export function AwayCard({ member, now }: { member: Member; now: number }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const lastDay = member.backAt !== null && isAway(member, now) ? member.backAt - 1 : null;
  const save = useAction(async (day: number | null) => {
    const backAt = day === null ? null : rangeOfDays(day, day).until;
    await callServer(backend, setAway, { memberId: member.id, backAt });
    showToast(t('common.saved'));
  });

  return (
    <Card icon={CalendarOff} title={t('team.away.title')}>
      <DateField
        mode="date"
        label={t('team.away.until')}
        hint={t('team.away.hint')}
        value={lastDay}
        onChange={save.run}
      />
      <ErrorBanner error={save.error} />
      {(lastDay !== null || save.isBusy) && (
        <Button
          variant="secondary"
          label={t('team.away.end')}
          isBusy={save.isBusy}
          onPress={() => save.run(null)}
        />
      )}
    </Card>
  );
}
