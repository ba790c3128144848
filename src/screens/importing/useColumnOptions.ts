import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Table } from '../../../domain/importing/table';
import { filledText } from '../../../domain/readers/text';
import type { Option } from '../../components/OptionSheet';
import { excerpt } from './excerpt';

/** Each column's name, with its first value as the detail. An empty column has no detail. */
export function useColumnOptions({ headings, rows }: Table): Required<Option<number>>[] {
  const { t } = useTranslation();
  return useMemo(
    () =>
      headings.map((heading, column) => {
        const filled = rows.find(({ cells }) => cells[column] && filledText(cells[column]));
        return {
          value: column,
          label: excerpt(heading) || t('importing.map.unnamedColumn', { number: column + 1 }),
          detail: excerpt(filled?.cells[column] ?? ''),
        };
      }),
    [headings, rows, t],
  );
}
