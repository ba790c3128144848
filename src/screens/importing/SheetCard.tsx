import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/SelectField';
import { useAction } from '../../hooks/useAction';
import type { Draft } from './draft';
import { useOpenFile } from './useOpenFile';

/** Chooses among a workbook's sheets, if it has several. */
export function SheetCard({ draft, onOpen }: { draft: Draft; onOpen(draft: Draft): void }) {
  const { t } = useTranslation();
  const { openSheet } = useOpenFile();
  const { fileName, workbook } = draft;
  const open = useAction(async (base64: string, sheet: number) =>
    onOpen(await openSheet(fileName, base64, sheet)),
  );
  if (!workbook || workbook.sheets.length < 2) return null;

  return (
    <Card>
      <SelectField
        label={t('importing.sheet.label')}
        hint={t(open.isBusy ? 'importing.pick.reading' : 'importing.sheet.hint')}
        options={workbook.sheets.map(({ number, name, isHidden }) => ({
          value: number,
          label: name,
          detail: isHidden ? t('importing.sheet.hidden') : undefined,
        }))}
        value={workbook.sheet}
        onChange={sheet => sheet !== workbook.sheet && open.run(workbook.base64, sheet)}
      />
      <ErrorBanner error={open.error} />
    </Card>
  );
}
