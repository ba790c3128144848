import type { RouteProp } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileFormat } from '../../../domain/exporting/formats';
import { mayExport } from '../../../domain/team/audit';
import { AwaitLeads } from '../../components/AwaitLeads';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressNote } from '../../components/ProgressNote';
import { ScopeNote } from '../../components/ScopeNote';
import { ScrollScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { SwitchRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import { useCarriedScope } from '../../hooks/useCarriedScope';
import { useNow } from '../../hooks/useNow';
import { useIsOnline, useScreenSelector, useStoreSelector } from '../../hooks/useStore';
import { selectDownload, selectLeads, type DownloadProgress } from '../../store/selectors/leads';
import { selectMatchingLeads } from '../../store/selectors/views';
import { AwaitSheets } from '../integrations/AwaitSheets';
import { ChoiceCard } from './ChoiceCard';
import type { ExportingRoutes } from './routes';
import { useFileExport } from './useFileExport';
import { useSheetsExport } from './useSheetsExport';

type Format = FileFormat | 'sheets';
const FORMATS: Format[] = ['xlsx', 'csv', 'sheets'];

type Scope = 'filtered' | 'all';

interface Props {
  route: RouteProp<ExportingRoutes, 'Export'>;
}

export function ExportScreen({ route }: Props) {
  const { t } = useTranslation();
  const { me, workspace } = useTeam();
  if (mayExport(me, workspace)) return <ExportChoices route={route} />;
  return (
    <ScrollScreen title={t('exporting.title')}>
      <EmptyState icon={FileSpreadsheet} {...t('exporting.switchedOff', { returnObjects: true })} />
    </ScrollScreen>
  );
}

function ExportChoices({ route }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();
  const carried = useCarriedScope();
  const download = useStoreSelector(selectDownload);
  const all = useScreenSelector(selectLeads);
  const filtered = useScreenSelector(state => selectMatchingLeads(state, route.params.query, now));
  const file = useFileExport();
  const sheets = useSheetsExport();
  const [chosenScope, setScope] = useState<Scope>('filtered');
  const [format, setFormat] = useState<Format>('xlsx');
  const [hasHistory, setHasHistory] = useState(false);
  const writing = format === 'sheets' ? sheets : file;

  const scopes: Scope[] = filtered.length < all.length ? ['filtered', 'all'] : ['all'];
  const scope = scopes.includes(chosenScope) ? chosenScope : 'all';
  const leadsIn = { filtered, all };
  const total = leadsIn[scope].length;

  function footer() {
    if (writing.isBusy) {
      const done = Math.round(writing.fraction * total);
      return (
        <>
          <ProgressNote
            text={t(
              file.isBusy && file.isFetching ? 'exporting.history.fetching' : 'exporting.writing',
              { done, total },
            )}
            fraction={writing.fraction}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={writing.stop} />
        </>
      );
    }
    if (download) return <DownloadWait download={download} />;
    const fileScope = `${t(`exporting.fileScopes.${scope}`)} ${carried ?? ''}`;
    const start = { label: t('exporting.start', { count: total }), disabled: total === 0 };
    if (format === 'sheets') {
      return (
        <AwaitSheets>
          <ErrorBanner error={sheets.error} />
          <Button
            {...start}
            icon={FileSpreadsheet}
            onPress={() => sheets.run(leadsIn[scope], fileScope)}
          />
        </AwaitSheets>
      );
    }
    if (hasHistory && !isOnline) return <Banner text={t('exporting.history.offline')} />;
    return (
      <>
        <ErrorBanner error={file.error} />
        <Button
          {...start}
          icon={Share2}
          onPress={() => file.run(leadsIn[scope], { format, scope: fileScope, hasHistory })}
        />
      </>
    );
  }

  return (
    <ScrollScreen title={t('exporting.title')} footer={all.length > 0 && footer()}>
      <AwaitLeads>
        <ScopeNote />
        {all.length === 0 ? (
          <EmptyState
            icon={FileSpreadsheet}
            title={t('exporting.empty.title')}
            message={t('exporting.empty.message')}
          />
        ) : (
          <>
            <ChoiceCard
              title={t('exporting.which')}
              options={scopes.map(value => ({
                value,
                label: t(`exporting.scopes.${value === 'all' && carried ? 'carried' : value}`),
                detail: t('common.leadCount', { count: leadsIn[value].length }),
              }))}
              value={scope}
              disabled={writing.isBusy}
              onChange={setScope}
            />
            <ChoiceCard
              title={t('exporting.format')}
              options={FORMATS.map(value => ({
                value,
                label: t(`exporting.formats.${value}.title`),
                detail: t(`exporting.formats.${value}.detail`),
              }))}
              value={format}
              disabled={writing.isBusy}
              onChange={setFormat}
            />
            {format !== 'sheets' && (
              <Card>
                <SwitchRow
                  title={t('exporting.history.title')}
                  detail={t('exporting.history.detail')}
                  value={hasHistory}
                  disabled={writing.isBusy}
                  onChange={setHasHistory}
                />
              </Card>
            )}
            <Text variant="caption" color="muted">
              {t('exporting.contents')}
            </Text>
          </>
        )}
      </AwaitLeads>
    </ScrollScreen>
  );
}

/** Stands in for the button until the phone has every lead, so that no file is silently partial. */
function DownloadWait({ download }: { download: DownloadProgress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner tone="warning" text={t('exporting.downloadOffline')} />;
  return (
    <ProgressNote text={t('exporting.downloading')} fraction={download.received / download.total} />
  );
}
