import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { isStageChange, type HistoryEntry } from '../../domain/leads/history';
import type { Activity, ActivityEvent, StageChange } from '../../domain/model/timeline';
import { ACTIVITY_ICONS } from '../components/activityIcons';
import type { Tone } from '../theme/palettes';
import { useLostReasonText } from './useLostReasonText';
import { useNames } from './useNames';

interface Wording {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text?: string;
}

const EVENT_TONES: Partial<Record<ActivityEvent, Tone>> = {
  repeatEnquiry: 'success',
  messageReceived: 'success',
  stepFailed: 'danger',
  sequenceFailed: 'danger',
  optedOut: 'danger',
};

/** Puts an entry of a lead's history into the member's language. */
export function useEntryWording(): (entry: HistoryEntry) => Wording {
  const { t } = useTranslation();
  const names = useNames();
  const lostReasonText = useLostReasonText();

  /** An imported lead has no move into Lost, so the move out of it tells the reason too. */
  function reasonIn({ lostReason, before }: StageChange): string | undefined {
    if (lostReason) return `${t('common.fields.lostReason')}: ${lostReasonText(lostReason)}`;
    if (!before?.lostReason) return undefined;
    return t('leadDetail.timeline.earlierReason', { reason: lostReasonText(before.lostReason) });
  }

  function wordMove(move: StageChange): Wording {
    const from = move.fromStageId && (move.fromStageName ?? names.stage(move.fromStageId));
    const to = move.toStageName ?? names.stage(move.toStageId);
    const title = from
      ? t('leadDetail.timeline.moved', { from, to })
      : t('leadDetail.timeline.added', { to });
    return { icon: ArrowRightLeft, tone: 'info', title, text: reasonIn(move) };
  }

  function wordActivity({ type, event, summary, outcome, durationMin }: Activity): Wording {
    const common = { icon: ACTIVITY_ICONS[type], text: summary };
    if (event)
      return {
        ...common,
        tone: EVENT_TONES[event] ?? 'muted',
        title: t(`leadDetail.events.${event}`),
      };
    const parts = [
      t(`leadDetail.types.${type}`),
      outcome && t(`leadDetail.outcomes.${outcome}`, { defaultValue: outcome }),
      durationMin && t('common.minutes', { count: durationMin }),
    ];
    return { ...common, tone: 'accent', title: parts.filter(Boolean).join(' · ') };
  }

  return entry => (isStageChange(entry) ? wordMove(entry) : wordActivity(entry));
}
