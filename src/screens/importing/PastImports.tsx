import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { undoImport, type ImportRecord } from '../../../domain/importing/calls';
import { IMPORT_LIMITS } from '../../../domain/importing/limits';
import { callServer } from '../../api/callServer';
import { watchRecentImports } from '../../api/imports';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { RemoteView } from '../../components/RemoteView';
import { Text } from '../../components/Text';
import { useTeam } from '../../context/team';
import { useBackend } from '../../hooks/useBackend';
import { useFormat } from '../../hooks/useFormat';
import { useNames } from '../../hooks/useNames';
import { useWatched } from '../../hooks/useRemote';
import { useStoreSelector } from '../../hooks/useStore';
import { selectLead } from '../../store/selectors/leads';

export function PastImports() {
  const { t } = useTranslation();
  const backend = useBackend();
  const { role } = useTeam().me;
  const imports = useWatched(
    useMemo(() => watchRecentImports(backend, role, Date.now()), [backend, role]),
  );

  return (
    <Card icon={Clock} title={t('importing.history.title')}>
      <RemoteView remote={imports}>
        {records =>
          records.length === 0 ? (
            <Text color="muted">
              {t('importing.history.none', { days: IMPORT_LIMITS.undoDays })}
            </Text>
          ) : (
            records.map(record => <PastImport key={record.id} record={record} />)
          )
        }
      </RemoteView>
    </Card>
  );
}

function PastImport({ record }: { record: ImportRecord }) {
  const { t } = useTranslation();
  const backend = useBackend();
  const format = useFormat();
  const { me } = useTeam();
  const names = useNames();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, fileName: name, byMemberId, counts, undoing } = record;
  const keptNames = useStoreSelector(state =>
    record.keptIds.flatMap(leadId => selectLead(state, leadId)?.name ?? []).join(', '),
  );

  function outcome() {
    if (undoing) {
      const more = undoing.kept > record.keptIds.length ? '…' : '';
      const undone = t('importing.history.undone', { ...undoing });
      return keptNames ? `${undone} (${keptNames}${more})` : undone;
    }
    return counts
      ? t('importing.history.counts', { ...counts })
      : t('importing.history.unfinished');
  }

  const when = format.dayAndTime(record.createdAt);
  const author = names.member(byMemberId);
  const canUndo = !undoing && counts?.created !== 0;
  return (
    <>
      <ListRow
        title={name}
        detail={`${byMemberId === me.id ? when : `${when} · ${author}`}\n${outcome()}`}
        end={
          canUndo && (
            <Button
              variant="secondary"
              label={t('importing.history.undo')}
              aria-label={t('importing.history.undoFile', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('importing.history.confirmTitle')}
          message={t('importing.history.confirmMessage', { name })}
          confirmLabel={t('importing.history.confirm')}
          onConfirm={() => callServer(backend, undoImport, { importId: id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
