import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Tick } from './Toggles';

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 60;

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

interface Common<T> {
  title: string;
  options: readonly Option<T>[];
  onClose(): void;
}

/** Picks one option, and closes. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onPick,
  onClose,
}: Common<T> & { value?: T; onPick(value: T): void }) {
  function pick(picked: T) {
    onClose();
    onPick(picked);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList role="radio" options={options} isChosen={each => each === value} onPress={pick} />
    </Sheet>
  );
}

/** Ticks any number of options. */
export function MultiOptionSheet<T>({
  title,
  options,
  values,
  onChange,
  onClose,
}: Common<T> & { values: readonly T[]; onChange(values: T[]): void }) {
  const { t } = useTranslation();
  const toggle = (value: T) =>
    onChange(values.includes(value) ? values.filter(each => each !== value) : [...values, value]);
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        role="checkbox"
        options={options}
        isChosen={value => values.includes(value)}
        onPress={toggle}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

interface ListProps<T> {
  role: 'radio' | 'checkbox';
  options: readonly Option<T>[];
  isChosen(value: T): boolean;
  onPress(value: T): void;
}

function OptionList<T>({ role, options, isChosen, onPress }: ListProps<T>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter(option =>
    option.label.toLowerCase().includes(search.trim().toLowerCase()),
  );

  return (
    <Column gap="xs">
      {options.length >= SEARCHABLE_FROM && (
        <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
      )}
      {found.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
        <ListRow
          key={String(value)}
          title={label}
          detail={detail}
          role={role}
          aria-checked={isChosen(value)}
          onPress={() => onPress(value)}
          end={<Tick isChecked={isChosen(value)} round={role === 'radio'} />}
        />
      ))}
      {found.length === 0 && <Text color="muted">{t('common.noOptions')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text color="muted">{t('common.moreOptions', { count: found.length - MOST_SHOWN })}</Text>
      )}
    </Column>
  );
}
