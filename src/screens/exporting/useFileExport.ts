import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HISTORIES_PER_CALL } from '../../../domain/exporting/calls';
import { exportColumns, exportRows } from '../../../domain/exporting/columns';
import { exportFileName, FILE_FORMATS, type FileFormat } from '../../../domain/exporting/formats';
import { historyColumns } from '../../../domain/exporting/historyColumns';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { inSlices } from '../../utils/inSlices';
import { useRecordExport } from '../team/useRecordExport';
import { useHistoryTexts } from './useHistoryTexts';

interface FileChoices {
  format: FileFormat;
  /** Which leads these are, in words for the file's name. */
  scope: string;
  hasHistory: boolean;
}

/** Writes leads to a file on the phone, and opens the share sheet with it. It stops when told to, or when its screen closes. */
export function useFileExport() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { language } = usePreferences();
  const team = useTeam();
  const readHistoryTexts = useHistoryTexts();
  const recordExport = useRecordExport();
  const [progress, setProgress] = useState({ fraction: 0, isFetching: false });
  const isWanted = useRef(false);

  function stop() {
    isWanted.current = false;
  }
  useEffect(() => stop, []);

  async function fetchHistoryColumns(leads: readonly Lead[]) {
    const histories = new Map<string, string>();
    const parts = chunksOf(leads, HISTORIES_PER_CALL);
    for (const [done, part] of parts.entries()) {
      if (!isWanted.current) break;
      setProgress({ fraction: done / parts.length, isFetching: true });
      const texts = await readHistoryTexts(part.map(lead => lead.id));
      texts.forEach((text, leadId) => histories.set(leadId, text));
    }
    return historyColumns(t('exporting.history.heading'), histories);
  }

  const action = useAction(
    async (leads: readonly Lead[], { format, scope, hasHistory }: FileChoices) => {
      isWanted.current = true;
      const { createWriter, mimeType } = FILE_FORMATS[format];
      const columns = [
        ...exportColumns(team, language),
        ...(hasHistory ? await fetchHistoryColumns(leads) : []),
      ];
      const writer = createWriter(columns, leads.length);
      const isWhole = await inSlices(leads, slice => writer.add(exportRows(slice, columns)), {
        onProgress: fraction => setProgress({ fraction, isFetching: false }),
        isWanted: () => isWanted.current,
      });
      if (!isWhole) return;
      await recordExport({ count: leads.length, format });
      await sharing.shareFile({
        name: exportFileName(scope, format, Date.now()),
        mimeType,
        bytes: writer.finish(),
      });
    },
  );
  return { ...action, ...progress, stop };
}
