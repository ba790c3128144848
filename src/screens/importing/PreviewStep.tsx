import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MATCH_CHOICES } from '../../../domain/importing/choices';
import type { ReadRow } from '../../../domain/importing/readRow';
import { watchImport } from '../../api/imports';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ProgressNote } from '../../components/ProgressNote';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import type { Action } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { useCarriedScope } from '../../hooks/useCarriedScope';
import { useFormat } from '../../hooks/useFormat';
import { useWatched } from '../../hooks/useRemote';
import { useIsOnline, useStoreSelector } from '../../hooks/useStore';
import { selectDownload } from '../../store/selectors/leads';
import { ChoiceCard } from '../exporting/ChoiceCard';
import { CountTiles } from './CountTiles';
import { MonthFirstWarnings } from './DatesCard';
import type { ChoiceProps } from './draft';
import { RowsCard } from './RowsCard';
import { usePlan } from './usePlan';

const ROWS_SHOWN = 5;

interface Props extends ChoiceProps {
  rows: ReadRow[];
  send: Action<[]>;
  onBack(): void;
}

export function PreviewStep({ draft, rows, send, onChoose, onBack }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasEveryLead = useHasEveryLead();
  const format = useFormat();
  const { onMatch } = draft.choices;
  const { plan, differing } = usePlan(rows, onMatch);

  const imported = [...plan.creates, ...plan.updates.map(update => update.row)];
  const unread = imported.filter(row => row.problems.length > 0).length;
  const laterProblems = rows
    .slice(ROWS_SHOWN)
    .filter(row => row.isMisaligned || row.problems.length > 0);
  const openValue = plan.creates
    .filter(row => row.stage.kind === 'open')
    .reduce((sum, row) => sum + (row.fields.dealValue ?? 0), 0);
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
      {openValue > 0 && (
        <Text color="muted">
          {t('importing.preview.openValue', { amount: format.money(openValue) })}
        </Text>
      )}
      {!hasEveryLead && (
        <Text variant="caption" color="muted">
          {t('importing.preview.unseenLeads')}
        </Text>
      )}
      {unread > 0 && (
        <Banner tone="warning" text={t('importing.preview.unreadRows', { count: unread })} />
      )}
      <MonthFirstWarnings draft={draft} onPress={send.isBusy ? undefined : onBack} />
      {differing > 0 && (
        <Banner tone="warning" text={t('importing.preview.differing', { count: differing })} />
      )}
      {(plan.skipped.length > 0 || onMatch !== 'skip' || !hasEveryLead) && (
        <ChoiceCard
          title={t('importing.preview.matches')}
          options={MATCH_CHOICES.map(value => ({
            value,
            ...t(`importing.preview.onMatch.${value}`, { returnObjects: true }),
          }))}
          value={onMatch}
          disabled={send.isBusy}
          onChange={choice => onChoose({ onMatch: choice })}
        />
      )}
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
