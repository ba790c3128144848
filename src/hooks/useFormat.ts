import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { formatDay, formatMoney, formatShortMoney } from '../../domain/wording/format';
import { usePreferences } from '../context/PreferencesProvider';
import { useTeam } from '../context/team';

/** Money and times, in the workspace's currency, the member's language and the phone's zone. */
export function useFormat() {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { currency } = useTeam().workspace;

  return useMemo(() => {
    const time = (at: number) => dayjs(at).format('h:mm a');

    /** "Today", "Tomorrow", "Yesterday", or the date. */
    function nearDay(at: number, now = Date.now()) {
      const days = Math.round(dayjs(at).startOf('day').diff(dayjs(now).startOf('day')) / DAY);
      if (days === 0) return t('common.today');
      if (Math.abs(days) === 1) return t(days > 0 ? 'common.tomorrow' : 'common.yesterday');
      return dayjs(at).isSame(now, 'year')
        ? dayjs(at).locale(language).format('D MMM')
        : formatDay(at, language);
    }

    /** A length of time in its largest unit: "5 min", "3 h", "2 days". */
    function span(milliseconds: number) {
      if (milliseconds >= DAY) return t('common.days', { count: Math.floor(milliseconds / DAY) });
      if (milliseconds >= HOUR)
        return t('common.hours', { count: Math.floor(milliseconds / HOUR) });
      return t('common.minutes', { count: Math.max(0, Math.floor(milliseconds / MINUTE)) });
    }

    return {
      money: (amount: number) => formatMoney(amount, currency),
      shortMoney: (amount: number) => formatShortMoney(amount, currency, language),
      day: (day: string | number) => formatDay(day, language),
      nearDay,
      time,
      dayAndTime: (at: number, now?: number) => `${nearDay(at, now)}, ${time(at)}`,
      span,
      ago: (at: number, now: number) =>
        now - at < MINUTE ? t('common.justNow') : t('common.ago', { span: span(now - at) }),
    };
  }, [t, language, currency]);
}
