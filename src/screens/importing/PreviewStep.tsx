import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { ImportChoices } from '../../../domain/importing/calls';
import { planImport } from '../../../domain/importing/plan';
import type { ReadRow } from '../../../domain/importing/readRow';
import { ContactIndex } from '../../../domain/leadFields/addresses';
import { watchImport } from '../../api/imports';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressNote } from '../../components/ProgressNote';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SwitchRow } from '../../components/Toggles';
import { useTeam } from '../../context/team';
import type { Action } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useCarriedScope } from '../../hooks/useCarriedScope';
import { useWatched } from '../../hooks/useRemote';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import type { RootState } from '../../store/rootReducer';
import { selectDownload, selectLeads } from '../../store/selectors/leads';
import { CountTiles } from './CountTiles';
import type { Draft } from './draft';
import { RowsCard } from './RowsCard';

const ROWS_SHOWN = 5;

interface Props {
  draft: Draft;
  rows: ReadRow[];
  send: Action<[]>;
  onChoose(changes: Partial<ImportChoices>): void;
  onBack(): void;
}

export function PreviewStep({ draft, rows, send, onChoose, onBack }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasEveryLead = useHasEveryLead();
  const { updatesExisting } = draft.choices;
  const plan = usePlan(rows, updatesExisting);

  const imported = [...plan.creates, ...plan.updates.map(update => update.row)];
  const unread = imported.filter(row => row.problems.length > 0).length;
  const laterProblems = rows
    .slice(ROWS_SHOWN)
    .filter(row => row.isMisaligned || row.problems.length > 0);
  const counts = {
    created: plan.creates.length,
    updated: plan.updates.length,
    skipped: plan.skipped.length,
    invalid: plan.invalid.length,
  };

  const footer = send.isBusy ? (
    <ImportProgress importId={draft.importId} />
  ) : (
    <>
      {isOnline ? (
        <ErrorBanner error={send.error} />
      ) : (
        <Banner text={t('importing.preview.offline')} />
      )}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('importing.preview.editColumns')}
          onPress={onBack}
        />
        <Button
          grow
          label={t(send.error ? 'common.retry' : 'importing.preview.start')}
          disabled={!isOnline}
          onPress={send.run}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      title={t('importing.preview.title')}
      subtitle={t('importing.map.file', { name: draft.fileName, count: rows.length })}
      footer={footer}
    >
      <CountTiles step="preview" counts={counts} />
      {!hasEveryLead && (
        <Text variant="caption" color="muted">
          {t('importing.preview.unseenLeads')}
        </Text>
      )}
      {unread > 0 && (
        <Banner tone="warning" text={t('importing.preview.unreadRows', { count: unread })} />
      )}
      <Card>
        <SwitchRow
          title={t('importing.preview.updateExisting')}
          detail={t('importing.preview.updateDetail')}
          value={updatesExisting}
          disabled={send.isBusy}
          onChange={isOn => onChoose({ updatesExisting: isOn })}
        />
      </Card>
      <RowsCard
        title={t('importing.preview.firstRows')}
        rows={rows.slice(0, ROWS_SHOWN)}
        plan={plan}
      />
      {laterProblems.length > 0 && (
        <RowsCard
          title={t('importing.preview.laterProblems')}
          rows={laterProblems.slice(0, ROWS_SHOWN)}
          plan={plan}
          moreRows={laterProblems.length - ROWS_SHOWN}
        />
      )}
    </ScrollScreen>
  );
}

/** Plans against the leads as they were when the preview opened, so the import's own do not turn into duplicates as they arrive. */
function usePlan(rows: ReadRow[], updatesExisting: boolean) {
  const store = useStore<RootState>();
  const matches = useMemo(() => {
    const inFile = new ContactIndex(rows.map(row => row.fields));
    return selectLeads(store.getState()).filter(lead => inFile.find(lead));
  }, [store, rows]);
  return useMemo(
    () => planImport(rows, matches, () => updatesExisting),
    [rows, matches, updatesExisting],
  );
}

function useHasEveryLead(): boolean {
  const { me } = useTeam();
  const scope = useCarriedScope();
  const isDownloaded = useStoreSelector(state => selectDownload(state) === null);
  return me.role === 'admin' && scope === null && isDownloaded;
}

function ImportProgress({ importId }: { importId: string }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const record = useWatched(useMemo(() => watchImport(backend, importId), [backend, importId]));
  const fraction = record.data?.progress ?? 0;
  return (
    <ProgressNote
      text={t(fraction > 0 ? 'importing.preview.saving' : 'importing.preview.sending')}
      fraction={fraction}
    />
  );
}
