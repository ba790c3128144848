import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canAssign } from '../../../domain/access';
import { importLabels, unmappedColumns, type ImportField } from '../../../domain/importing/fields';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useTeam } from '../../context/team';
import type { ChoiceProps } from './draft';
import { NewFieldSheet } from './NewFieldSheet';
import { useColumnOptions } from './useColumnOptions';
import { useShownFirst } from './useShownFirst';

type Fate = 'note' | 'newField' | 'leftOut';

/** Each filled column that feeds no field, and what becomes of it. */
export function SpareColumnsCard({ draft: { table, choices }, onChoose }: ChoiceProps) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { me, workspace } = useTeam();
  const [choosingFor, setChoosingFor] = useState<Option<number>>();
  const [newFieldColumn, setNewFieldColumn] = useState<number>();
  const { mapping, leftOut } = choices;

  const unmapped = unmappedColumns(table.headings, mapping);
  const spare = useColumnOptions(table).filter(
    each => each.detail && unmapped.includes(each.value),
  );
  const { shown, moreButton } = useShownFirst(spare);
  if (spare.length === 0) return null;

  const fateOf = (column: number) => (leftOut.includes(column) ? 'leftOut' : 'note');
  const feed = (field: ImportField, column: number) =>
    onChoose({ mapping: { ...mapping, [field]: [column] } });

  function choose(column: number, choice: Fate | ImportField) {
    const others = leftOut.filter(each => each !== column);
    if (choice === 'newField') setNewFieldColumn(column);
    else if (choice === 'leftOut') onChoose({ leftOut: [...others, column] });
    else if (choice === 'note') onChoose({ leftOut: others });
    else feed(choice, column);
  }

  const fates: Fate[] = me.role === 'admin' ? ['note', 'newField', 'leftOut'] : ['note', 'leftOut'];
  const freeFields = [...importLabels(workspace, language)].filter(
    ([field]) =>
      !mapping[field]?.length && field !== 'notes' && (field !== 'owner' || canAssign(me)),
  );
  const options: Option<Fate | ImportField>[] = [
    ...fates.map(value => ({ value, ...t(`importing.spare.${value}`, { returnObjects: true }) })),
    ...freeFields.map(([value, label]) => ({ value, label })),
  ];

  return (
    <Card title={t('importing.spare.title')}>
      <Text color="muted">{t('importing.spare.message')}</Text>
      {shown.map(column => (
        <ListRow
          key={column.value}
          title={column.label}
          detail={column.detail}
          badge={
            <Badge
              tone={fateOf(column.value) === 'note' ? 'info' : 'muted'}
              label={t(`importing.spare.${fateOf(column.value)}.label`)}
            />
          }
          onPress={() => setChoosingFor(column)}
        />
      ))}
      {moreButton}
      {choosingFor && (
        <OptionSheet<Fate | ImportField>
          title={choosingFor.label}
          options={options}
          value={fateOf(choosingFor.value)}
          onPick={choice => choose(choosingFor.value, choice)}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
      {newFieldColumn !== undefined && (
        <NewFieldSheet
          table={table}
          column={newFieldColumn}
          onMade={id => feed(`custom.${id}`, newFieldColumn)}
          onClose={() => setNewFieldColumn(undefined)}
        />
      )}
    </Card>
  );
}
