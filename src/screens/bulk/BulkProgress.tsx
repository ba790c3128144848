import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ProgressNote } from '../../components/ProgressNote';
import { RefusalReport } from './RefusalReport';
import type { BulkRun } from './useBulkRun';

/** How far a bulk action has come, why it stopped, and at its end which leads were refused. */
export function BulkProgress({ bulk: { run, error, retry, dismiss } }: { bulk: BulkRun }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  if (!run) return null;

  const total = run.leads.length;
  const done = total - run.parts.slice(run.partsDone).reduce((sum, part) => sum + part.length, 0);
  const progress = t('bulk.progress', {
    action: t(`bulk.actions.${run.choice.kind}`),
    done,
    total,
  });

  return (
    <>
      <ProgressNote text={progress} fraction={done / total} />
      <ErrorBanner error={error} />
      {error !== null && (
        <Row wrap>
          <Button grow variant="secondary" label={t('bulk.stop')} onPress={dismiss} />
          <Button grow label={t('common.retry')} onPress={retry} />
        </Row>
      )}
      {done === total && isFocused && <RefusalReport run={run} onClose={dismiss} />}
    </>
  );
}
