import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { csvFile } from '../../../domain/exporting/csv';
import type { ImportSummary } from '../../../domain/importing/calls';
import { rejectedRows } from '../../../domain/importing/rejectedRows';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useShowLeads } from '../../hooks/useShowLeads';
import { CountTiles } from './CountTiles';
import type { Draft } from './draft';

const REJECTIONS_SHOWN = 20;

interface Props {
  draft: Draft;
  summary: ImportSummary;
  onRestart(): void;
}

export function SummaryStep({ draft, summary: { counts, rejections }, onRestart }: Props) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { workspace } = useTeam();
  const showLeads = useShowLeads();
  const { table, choices, fileName } = draft;

  const share = useAction(() => {
    const header = [
      t('importing.summary.rowHeading'),
      t('importing.summary.causeHeading'),
      ...table.headings,
    ];
    const rows = rejectedRows(table, rejections, choices.mapping, workspace).map(
      ({ row, cause, cells }) => [row, t(`importing.causes.${cause}`), ...cells],
    );
    return sharing.shareFile(csvFile('DealDori-rejected-rows', [header, ...rows]));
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
          <Column gap="xs">
            {rejections.slice(0, REJECTIONS_SHOWN).map(({ row, cause }) => (
              <ListRow
                key={row}
                title={t('importing.preview.row', { number: row })}
                detail={t(`importing.causes.${cause}`)}
              />
            ))}
          </Column>
          {rejections.length > REJECTIONS_SHOWN && (
            <Text color="muted">
              {t('common.andMore', { count: rejections.length - REJECTIONS_SHOWN })}
            </Text>
          )}
        </Card>
      )}
    </ScrollScreen>
  );
}
