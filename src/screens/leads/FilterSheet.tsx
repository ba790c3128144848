import { useTranslation } from 'react-i18next';
import { oversees } from '../../../domain/access';
import { LEAD_STATUSES } from '../../../domain/leadFields/schema';
import {
  CLOSE_FILTERS,
  FOLLOW_UP_FILTERS,
  withCustomFilter,
  type LeadFilter,
} from '../../../domain/leads/filter';
import { MultiOptionSheet, OptionSheet } from '../../components/OptionSheet';
import { useTeam } from '../../context/team';
import { useNames } from '../../hooks/useNames';
import { CustomFilterSheet } from './CustomFilterSheet';
import { NumberRangeSheet } from './NumberRangeSheet';
import type { FilterPart } from './useFilterParts';
import { ValuesSheet } from './ValuesSheet';

const TOP_SCORE = 100;

interface Props {
  part: FilterPart;
  filter: LeadFilter;
  onChange(filter: LeadFilter): void;
  onClose(): void;
}

/** Sets one part of the filter. */
export function FilterSheet({
  part: { id, label, customField },
  filter,
  onChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { me, members, stages, workspace } = useTeam();
  const names = useNames();
  const sheet = { title: label, onClose };
  const set = (changes: LeadFilter) => onChange({ ...filter, ...changes });

  if (customField) {
    return (
      <CustomFilterSheet
        {...sheet}
        field={customField}
        value={filter.custom?.[customField.id]}
        onChange={value => onChange(withCustomFilter(filter, customField.id, value))}
      />
    );
  }

  switch (id) {
    case 'statuses':
      return (
        <MultiOptionSheet
          {...sheet}
          options={LEAD_STATUSES.map(value => ({ value, label: t(`common.statuses.${value}`) }))}
          values={filter.statuses ?? []}
          onChange={statuses => set({ statuses })}
        />
      );
    case 'stageIds':
      return (
        <MultiOptionSheet
          {...sheet}
          options={stages.map(stage => ({ value: stage.id, label: stage.name }))}
          values={filter.stageIds ?? []}
          onChange={stageIds => set({ stageIds })}
        />
      );
    case 'ownerIds':
      return (
        <MultiOptionSheet
          {...sheet}
          options={members
            .filter(member => oversees(me, member.id))
            .map(member => ({ value: member.id, label: member.displayName }))}
          values={filter.ownerIds ?? []}
          onChange={ownerIds => set({ ownerIds })}
        />
      );
    case 'followUp':
      return (
        <OptionSheet
          {...sheet}
          options={[undefined, ...FOLLOW_UP_FILTERS].map(value => ({
            value,
            label: t(`leads.followUps.${value ?? 'any'}`),
          }))}
          value={filter.followUp}
          onPick={followUp => set({ followUp })}
        />
      );
    case 'expectedClose':
      return (
        <OptionSheet
          {...sheet}
          options={[undefined, ...CLOSE_FILTERS].map(value => ({
            value,
            label: t(`leads.closes.${value ?? 'any'}`),
          }))}
          value={filter.expectedClose}
          onPick={expectedClose => set({ expectedClose })}
        />
      );
    case 'sources':
      return (
        <ValuesSheet
          {...sheet}
          valuesOf={lead => lead.source}
          alwaysOffered={workspace.sources}
          labelOf={names.source}
          values={filter.sources}
          onChange={sources => set({ sources })}
        />
      );
    case 'cities':
      return (
        <ValuesSheet
          {...sheet}
          valuesOf={lead => lead.city}
          values={filter.cities}
          onChange={cities => set({ cities })}
        />
      );
    case 'tags':
      return (
        <ValuesSheet
          {...sheet}
          valuesOf={lead => lead.tags}
          values={filter.tags}
          onChange={tags => set({ tags })}
        />
      );
    case 'score':
      return (
        <NumberRangeSheet
          {...sheet}
          highest={TOP_SCORE}
          range={filter.score}
          onChange={range =>
            set({ score: range ? { min: range.min ?? 0, max: range.max ?? TOP_SCORE } : undefined })
          }
        />
      );
    default:
      return null;
  }
}
