import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { dateColumnsOf, type DateColumn } from '../../../domain/importing/columnHints';
import type { Table } from '../../../domain/importing/table';
import { DATE_ORDERS, isOrderedDate, readDay } from '../../../domain/readers/date';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Column } from '../../components/Layout';
import { Segmented } from '../../components/Segmented';
import { useTeam } from '../../context/team';
import { useFormat } from '../../hooks/useFormat';
import type { ChoiceProps, Draft } from './draft';
import { excerpt } from './excerpt';
import { useColumnOptions } from './useColumnOptions';

/** For each column of dates such as 03/04/2027, whether the day or the month comes first. */
export function DatesCard({ draft, onChoose }: ChoiceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { table, choices } = draft;
  const names = useColumnOptions(table);
  const dates = useOrderedDates(draft);
  if (dates.length === 0) return null;

  return (
    <Card title={t('importing.dates.title')}>
      {dates.map(date => {
        const day = readDay(date.example, date);
        const text = excerpt(date.example);
        return (
          <Column key={date.field} gap="sm">
            <Field
              label={names[date.column]?.label ?? ''}
              hint={
                day
                  ? t('importing.dates.example', { text, day: format.day(day) })
                  : t('importing.dates.unreadable', { text })
              }
            >
              <Segmented
                options={DATE_ORDERS.map(value => ({
                  value,
                  label: t(`importing.dates.${value}`),
                }))}
                value={date.order}
                onChange={order =>
                  onChoose({ dateOrders: { ...choices.dateOrders, [date.field]: order } })
                }
              />
            </Field>
            <MonthFirstWarning date={date} table={table} />
          </Column>
        );
      })}
    </Card>
  );
}

export function MonthFirstWarnings({ draft, onPress }: { draft: Draft; onPress?(): void }) {
  return useOrderedDates(draft).map(date => (
    <MonthFirstWarning key={date.field} date={date} table={draft.table} onPress={onPress} />
  ));
}

interface WarningProps {
  date: DateColumn;
  table: Table;
  onPress?(): void;
}

function MonthFirstWarning({
  date: { order, monthFirstRow, column },
  table,
  onPress,
}: WarningProps) {
  const { t } = useTranslation();
  if (order === 'dayFirst' || !monthFirstRow) return null;
  const text = t('importing.dates.suggestedBy', {
    heading: excerpt(table.headings[column] ?? ''),
    row: monthFirstRow.number,
    text: excerpt(monthFirstRow.cells[column] ?? ''),
  });
  return <Banner tone="warning" text={text} onPress={onPress} />;
}

function useOrderedDates({ table, choices: { mapping, dateOrders } }: Draft) {
  const { workspace } = useTeam();
  return useMemo(
    () =>
      dateColumnsOf(table, { mapping, dateOrders }, workspace).flatMap(date => {
        const example = table.rows.map(({ cells }) => cells[date.column] ?? '').find(isOrderedDate);
        return example ? { ...date, example } : [];
      }),
    [table, mapping, dateOrders, workspace],
  );
}
