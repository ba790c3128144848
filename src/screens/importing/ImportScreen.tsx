import type { RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { importLeads, type ImportSummary } from '../../../domain/importing/calls';
import type { ReadRow } from '../../../domain/importing/readRow';
import { callServer } from '../../api/callServer';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { chosenTable, type Choices, type Draft } from './draft';
import { MapStep } from './MapStep';
import { PeopleStep } from './PeopleStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import type { ImportingRoutes } from './routes';
import { SummaryStep } from './SummaryStep';
import { useOpenFile } from './useOpenFile';

export function ImportScreen({ route }: { route: RouteProp<ImportingRoutes, 'Import'> }) {
  const { files } = useServices();
  const { openFile } = useOpenFile();
  const [picked, setPicked] = useState<Draft | null>(null);

  const open = useAction(async (uri?: string) => {
    const file = uri ? files.at(uri) : await files.pick();
    if (!file) return;
    setPicked(null);
    setPicked(await openFile(file));
  });

  const fileUri = route.params?.fileUri;
  const openReceived = useEffectEvent(open.run);
  useEffect(() => {
    if (fileUri) openReceived(fileUri);
  }, [fileUri]);

  if (!picked) return <PickStep pick={open} />;
  return <FileSteps key={picked.importId} picked={picked} onPick={setPicked} />;
}

/** One file's way from its columns, through the preview, to its summary. A phonebook starts with its people. */
function FileSteps({ picked, onPick }: { picked: Draft; onPick(draft: Draft | null): void }) {
  const backend = useBackend();
  const [draft, setDraft] = useState(picked);
  const [isTicking, setIsTicking] = useState(picked.isPhonebook);
  const [rows, setRows] = useState<ReadRow[] | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  const restart = () => onPick(null);
  const choose = (changes: Partial<Choices>) =>
    setDraft(before => ({ ...before, choices: { ...before.choices, ...changes } }));

  const send = useAction(async () => {
    const { importId, fileName, choices } = draft;
    const request = { ...choices, importId, fileName, table: chosenTable(draft) };
    setSummary(await callServer(backend, importLeads, request));
  });

  if (summary && rows)
    return <SummaryStep draft={draft} rows={rows} summary={summary} onRestart={restart} />;
  if (isTicking) {
    return (
      <PeopleStep
        phonebook={picked}
        tickedBefore={draft === picked ? [] : draft.table.rows}
        onBack={restart}
        onDone={ticked => {
          setDraft({ ...draft, table: { ...draft.table, rows: ticked } });
          setIsTicking(false);
        }}
      />
    );
  }
  return (
    <>
      {rows ? (
        <PreviewStep
          draft={draft}
          rows={rows}
          send={send}
          onChoose={choose}
          onBack={() => setRows(null)}
        />
      ) : (
        <MapStep
          draft={draft}
          onChoose={choose}
          onOtherSheet={onPick}
          onRead={setRows}
          onBack={draft.isPhonebook ? () => setIsTicking(true) : restart}
        />
      )}
      <DiscardGuard hasChanges={draft !== picked || rows !== null} isSaving={send.isRunning} />
    </>
  );
}
