import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign } from '../../../domain/access';
import { importLabels, type ImportField, type Mapping } from '../../../domain/importing/fields';
import type { Table } from '../../../domain/importing/table';
import { ADDRESS_FIELDS } from '../../../domain/leadFields/addresses';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MultiOptionSheet, OptionSheet, type Option } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { useColumnOptions } from './useColumnOptions';

const ALWAYS_SHOWN: ImportField[] = ['name', 'phone', 'email'];
const TAKES_SEVERAL: ImportField[] = ['name', ...ADDRESS_FIELDS, 'address', 'tags', 'notes'];

interface Props {
  table: Table;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

/** Each field with the columns that feed it. Fields that have none wait behind a button. */
export function ColumnsCard({ table, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me, workspace } = useTeam();
  // Once every field shows, their order is held, so that none moves under the member's thumb.
  const [heldMapping, setHeldMapping] = useState<Mapping>();
  const showsAll = heldMapping !== undefined;
  const options = useColumnOptions(table);

  const fields = [...importLabels(workspace, language)].filter(
    ([field]) => field !== 'owner' || canAssign(me),
  );
  const main = fields.filter(
    ([field]) => ALWAYS_SHOWN.includes(field) || (heldMapping ?? mapping)[field]?.length,
  );
  const others = fields.filter(entry => !main.includes(entry));

  return (
    <Card title={t('importing.map.columns')}>
      {(showsAll ? [...main, ...others] : main).map(([field, label]) => (
        <ColumnField
          key={field}
          label={label}
          options={options}
          takesSeveral={TAKES_SEVERAL.includes(field)}
          columns={mapping[field] ?? []}
          onChange={columns => onChange({ ...mapping, [field]: columns })}
        />
      ))}
      {!showsAll && others.length > 0 && (
        <Button
          variant="quiet"
          label={t('importing.map.moreFields')}
          onPress={() => setHeldMapping(mapping)}
        />
      )}
    </Card>
  );
}

interface FieldProps {
  label: string;
  options: Option<number>[];
  takesSeveral: boolean;
  columns: number[];
  onChange(columns: number[]): void;
}

/** Names its columns in the order they were chosen, which is the order they are joined or tried in. */
function ColumnField({ label, options, takesSeveral, columns, onChange }: FieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = columns.flatMap(column => options[column] ?? []);
  const example = chosen
    .map(option => option.detail)
    .filter(Boolean)
    .join(' · ');
  const sheet = { title: label, options, onClose: () => setIsOpen(false) };

  return (
    <>
      <PickerField
        label={label}
        text={chosen.map(option => option.label).join(', ') || null}
        hint={example ? t('importing.map.example', { text: example }) : undefined}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange([])}
      />
      {isOpen &&
        (takesSeveral ? (
          <MultiOptionSheet {...sheet} values={columns} onChange={onChange} />
        ) : (
          <OptionSheet {...sheet} value={columns[0]} onPick={column => onChange([column])} />
        ))}
    </>
  );
}
