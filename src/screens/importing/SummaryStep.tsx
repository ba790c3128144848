import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { csvFile } from '../../../domain/exporting/csv';
import type { ImportSummary } from '../../../domain/importing/calls';
import { REJECTION_HEADINGS } from '../../../domain/importing/headings';
import type { ReadRow } from '../../../domain/importing/readRow';
import { rejectedRows } from '../../../domain/importing/rejectedRows';
import { suggestLeftOut } from '../../../domain/importing/suggestMapping';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useShowLeads } from '../../hooks/useShowLeads';
import { CountTiles } from './CountTiles';
import type { Draft } from './draft';
import { useShownFirst } from './useShownFirst';

interface Props {
  draft: Draft;
  rows: ReadRow[];
  summary: ImportSummary;
  onRestart(): void;
}

export function SummaryStep({ draft, rows, summary, onRestart }: Props) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { sharing } = useServices();
  const { workspace } = useTeam();
  const showLeads = useShowLeads();
  const { table, choices, fileName } = draft;
  const { counts, rejections, kept } = summary;

  const share = useAction(() => {
    // A file that was itself one of rejected rows has these two columns already.
    const firstColumn = suggestLeftOut(table).length;
    const header = [...REJECTION_HEADINGS[language], ...table.headings.slice(firstColumn)];
    const lines = rejectedRows(table, rejections, choices, workspace).map(
      ({ row, cause, cells }) => [row, t(`importing.causes.${cause}`), ...cells.slice(firstColumn)],
    );
    return sharing.shareFile(csvFile('DealDori-rejected-rows', [header, ...lines]));
  });

  const footer = (
    <Row wrap>
      <Button grow variant="secondary" label={t('importing.summary.another')} onPress={onRestart} />
      <Button grow label={t('importing.summary.viewLeads')} onPress={() => showLeads({})} />
    </Row>
  );

  return (
    <ScrollScreen title={t('importing.summary.title')} subtitle={fileName} footer={footer}>
      <CountTiles step="summary" counts={counts} />
      {rejections.length > 0 && (
        <Card title={t('importing.summary.rejected')}>
          <Text color="muted">{t('importing.summary.howToFix')}</Text>
          <ErrorBanner error={share.error} />
          <Button
            variant="secondary"
            icon={Share2}
            label={t('importing.summary.share')}
            isBusy={share.isBusy}
            onPress={share.run}
          />
          <NamedRows
            rows={rows}
            items={rejections}
            reasonOf={({ cause }) => t(`importing.causes.${cause}`)}
          />
        </Card>
      )}
      {kept.length > 0 && (
        <Card title={t('importing.summary.kept')}>
          <NamedRows rows={rows} items={kept} reasonOf={item => t(`importing.keptAs.${item.as}`)} />
        </Card>
      )}
    </ScrollScreen>
  );
}

interface NamedRowsProps<T> {
  rows: ReadRow[];
  items: T[];
  reasonOf(item: T): string;
}

function NamedRows<T extends { row: number }>({ rows, items, reasonOf }: NamedRowsProps<T>) {
  const { t } = useTranslation();
  const { shown, moreButton } = useShownFirst(items);

  function titleOf(number: number) {
    const name = rows.find(row => row.number === number)?.fields.name;
    return [name, t('importing.preview.row', { number })].filter(Boolean).join(' · ');
  }
  return (
    <Column gap="xs">
      {shown.map(item => (
        <ListRow key={item.row} title={titleOf(item.row)} detail={reasonOf(item)} />
      ))}
      {moreButton}
    </Column>
  );
}
