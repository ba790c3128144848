import { useState } from 'react';
import {
  importLeads,
  type ImportChoices,
  type ImportSummary,
} from '../../../domain/importing/calls';
import type { ReadRow } from '../../../domain/importing/readRow';
import { withMappedOnly } from '../../../domain/importing/rowTexts';
import { callServer } from '../../api/callServer';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import type { Draft } from './draft';
import { MapStep } from './MapStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { SummaryStep } from './SummaryStep';

export function ImportScreen() {
  const [picked, setPicked] = useState<Draft | null>(null);
  if (!picked) return <PickStep onPick={setPicked} />;
  return <FileSteps picked={picked} onRestart={() => setPicked(null)} />;
}

/** One file's way from its columns, through the preview, to its summary. */
function FileSteps({ picked, onRestart }: { picked: Draft; onRestart(): void }) {
  const backend = useBackend();
  const [draft, setDraft] = useState(picked);
  const [rows, setRows] = useState<ReadRow[] | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const { importId, fileName, table, choices } = draft;

  const choose = (changes: Partial<ImportChoices>) =>
    setDraft({ ...draft, choices: { ...choices, ...changes } });

  const send = useAction(async () => {
    const request = {
      ...choices,
      importId,
      fileName,
      table: withMappedOnly(table, choices.mapping),
    };
    setSummary(await callServer(backend, importLeads, request));
  });

  if (summary) return <SummaryStep draft={draft} summary={summary} onRestart={onRestart} />;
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
        <MapStep draft={draft} onChoose={choose} onRead={setRows} onBack={onRestart} />
      )}
      <DiscardGuard hasChanges={draft !== picked || rows !== null} isSaving={send.isRunning} />
    </>
  );
}
