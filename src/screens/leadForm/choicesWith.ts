import type { Option } from '../../components/OptionSheet';

/** The workspace's choices, and the lead's own even if it has since been taken off that list. */
export function choicesWith(
  choices: readonly string[],
  stored?: string,
  labelOf: (value: string) => string = String,
): Option<string>[] {
  const all = stored === undefined || choices.includes(stored) ? choices : [...choices, stored];
  return all.map(value => ({ value, label: labelOf(value) }));
}
