import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openFollowUpAt } from '../../../domain/leads/followUp';
import { followUpChanges } from '../../../domain/leads/nextDates';
import type { Lead } from '../../../domain/model/lead';
import { ErrorBanner } from '../../components/Banner';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { NextDateChips } from '../../components/NextDateChips';
import { Sheet } from '../../components/Sheet';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';

export function FollowUpRow({ lead, now }: { lead: Lead; now: number }) {
  const { t } = useTranslation();
  const { save } = useSession();
  const format = useFormat();
  const [isChanging, setIsChanging] = useState(false);
  const change = useAction(async (at: number | null) => {
    await save(...followUpChanges(lead, at));
    setIsChanging(false);
  });

  function describe(dueAt: number | null): ListRowProps {
    if (dueAt === null) return { icon: CalendarPlus, title: t('leadDetail.followUp.set') };
    const detail = format.dayAndTime(dueAt, now);
    if (dueAt > now)
      return {
        icon: CalendarClock,
        tone: 'info',
        title: t('common.fields.nextFollowUpAt'),
        detail,
      };
    const title = t('leadDetail.followUp.overdue', { span: format.span(now - dueAt) });
    return { icon: AlarmClock, tone: 'danger', title, detail };
  }

  return (
    <>
      <ListRow {...describe(openFollowUpAt(lead))} onPress={() => setIsChanging(true)} />
      {isChanging && (
        <Sheet title={t('common.fields.nextFollowUpAt')} onClose={() => setIsChanging(false)}>
          <NextDateChips lead={lead} onPick={change.run} />
          <ErrorBanner error={change.error} />
        </Sheet>
      )}
    </>
  );
}
