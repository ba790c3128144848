import { useTranslation } from 'react-i18next';
import { canAssign } from '../../../domain/access';
import {
  withCustomFilter,
  type CustomFilter,
  type LeadFilter,
  type Period,
  type Range,
} from '../../../domain/leads/filter';
import type { CustomField } from '../../../domain/model/workspace';
import { formatNumber } from '../../../domain/wording/format';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import { useIsSolo } from '../../hooks/useIsSolo';
import { useNames } from '../../hooks/useNames';

type StandardPartId = Exclude<keyof LeadFilter, 'custom'>;

export interface FilterPart {
  id: StandardPartId | `custom.${string}`;
  customField?: CustomField;
  label: string;
  /** What the part is set to, in words. Empty if it is not set. */
  text: string;
  /** Whether the member can set it here. Any part can arrive from another screen. */
  isOffered: boolean;
  filterWithout: LeadFilter;
}

/** Every part that a filter can have, in the order of their chips. */
export function useFilterParts(filter: LeadFilter): FilterPart[] {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames();
  const comingText = useComingText();
  const isSolo = useIsSolo();
  const { me, workspace } = useTeam();
  const { statuses, stageIds, sources, ownerIds, cities, tags, score, followUp } = filter;
  const { expectedClose, created, won, wonByIds, lost } = filter;

  function rangeText<T>({ min, max }: Range<T>, inWords: (end: T) => string): string {
    if (min === null) return max === null ? '' : t('leads.range.upTo', { max: inWords(max) });
    if (max === null) return t('leads.range.onwards', { min: inWords(min) });
    return `${inWords(min)} – ${inWords(max)}`;
  }

  function customText(part: CustomFilter | undefined): string {
    if (part?.kind === 'next') return comingText(part.withinDays);
    if (part?.kind === 'numbers') return rangeText(part, formatNumber);
    return part?.kind === 'days' ? rangeText(part, format.day) : listText(part?.values);
  }

  function standard(id: StandardPartId, text = '', isOffered = true): FilterPart {
    const { [id]: _, ...filterWithout } = filter;
    return { id, label: t(`leads.filters.${id}`), text, isOffered, filterWithout };
  }

  const statusNames = statuses?.map(status => t(`common.statuses.${status}`));
  const periodText = (period?: Period) =>
    period && rangeText({ min: period.from, max: period.until - 1 }, format.day);

  return [
    standard('statuses', listText(statusNames)),
    standard('stageIds', listText(stageIds?.map(names.stage))),
    standard('followUp', followUp && t(`leads.followUps.${followUp}`)),
    standard('expectedClose', expectedClose && t(`leads.closes.${expectedClose}`)),
    standard('sources', listText(sources?.map(names.source))),
    standard('ownerIds', listText(ownerIds?.map(names.member)), canAssign(me) && !isSolo),
    standard('cities', listText(cities)),
    standard('score', score && rangeText(score, formatNumber)),
    standard('tags', listText(tags)),
    standard('created', periodText(created), false),
    standard('won', periodText(won), false),
    standard('wonByIds', listText(wonByIds?.map(names.member)), false),
    standard('lost', periodText(lost), false),
    standard('isAwaitingContact', filter.isAwaitingContact && t('leads.awaitingContact'), false),
    ...workspace.customFields.map((field): FilterPart => ({
      id: `custom.${field.id}`,
      customField: field,
      label: field.label,
      text: customText(filter.custom?.[field.id]),
      isOffered: !field.removed,
      filterWithout: withCustomFilter(filter, field.id, null),
    })),
  ];
}

/** Words a span that starts today: "Next 7 days". */
export function useComingText(): (days: number) => string {
  const { t } = useTranslation();
  return count => (count === 0 ? t('common.today') : t('leads.range.nextDays', { count }));
}

function listText(values: readonly string[] = []): string {
  return values.join(', ');
}
