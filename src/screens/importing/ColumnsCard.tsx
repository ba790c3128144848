import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign } from '../../../domain/access';
import { importLabels, type ImportField, type Mapping } from '../../../domain/importing/fields';
import type { Table } from '../../../domain/importing/table';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MultiOptionSheet, OptionSheet, type Option } from '../../components/OptionSheet';
import { PickerField } from '../../components/PickerField';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import { excerpt } from './excerpt';

const ALWAYS_SHOWN: ImportField[] = ['name', 'phone', 'email'];
const TAKES_SEVERAL: ImportField[] = ['name', 'phone', 'email', 'tags', 'notes'];

interface Props {
  table: Table;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

/** Each field with the columns that feed it. Fields that had none at first wait behind a button. */
export function ColumnsCard({ table, mapping, onChange }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me, workspace } = useTeam();
  const [firstMapping] = useState(mapping);
  const [showsAll, setShowsAll] = useState(false);

  const options = useMemo(
    () =>
      table.headings.map((heading, column) => ({
        value: column,
        label: excerpt(heading) || t('importing.map.unnamedColumn', { number: column + 1 }),
        detail: excerpt(table.rows.find(row => row.cells[column])?.cells[column] ?? ''),
      })),
    [table, t],
  );

  const fields = [...importLabels(workspace, language)].filter(
    ([field]) => field !== 'owner' || canAssign(me),
  );
  const main = fields.filter(
    ([field]) => ALWAYS_SHOWN.includes(field) || firstMapping[field]?.length,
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
          onPress={() => setShowsAll(true)}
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
