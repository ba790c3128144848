import { useState } from 'react';
import { distinctValues } from '../../../domain/leads/filter';
import type { Lead } from '../../../domain/model/lead';
import { MultiOptionSheet } from '../../components/OptionSheet';
import { useSession } from '../../context/session';
import { selectLeads } from '../../store/selectors/leads';

interface Props {
  title: string;
  valuesOf(lead: Lead): string[] | string | null | undefined;
  /** Offered even if no lead has them. */
  alwaysOffered?: readonly string[];
  labelOf?(value: string): string;
  values?: readonly string[];
  onChange(values: string[]): void;
  onClose(): void;
}

/** Ticks any of the values that leads have in a field. They are gathered once, so no row moves under a thumb. */
export function ValuesSheet({
  valuesOf,
  alwaysOffered = [],
  labelOf = String,
  values = [],
  ...sheet
}: Props) {
  const { store } = useSession();
  const [options] = useState(() => {
    const onLeads = selectLeads(store.getState()).flatMap(valuesOf);
    const offered = distinctValues([...values, ...alwaysOffered, ...onLeads]);
    return offered.map(value => ({ value, label: labelOf(value) }));
  });
  return <MultiOptionSheet {...sheet} options={options} values={values} />;
}
