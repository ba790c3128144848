import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { exportColumns, exportRows, type ExportColumn } from '../../../domain/exporting/columns';
import {
  createSheet,
  discardSheet,
  LONGEST_SHEET_TITLE,
  SHEET_ROWS_PER_CALL,
  writeSheetRows,
} from '../../../domain/integrations/calls';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { callServer } from '../../api/callServer';
import { usePreferences } from '../../context/PreferencesProvider';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { reportError } from '../../utils/reportError';

/**
 * Writes a file's rows into a new Google spreadsheet, and opens it. It stops when told
 * to, or when its screen closes. A spreadsheet that is not whole is deleted.
 */
export function useSheetsExport() {
  const { links } = useServices();
  const { language } = usePreferences();
  const team = useTeam();
  const backend = useBackend();
  const [fraction, setFraction] = useState(0);
  const isWanted = useRef(false);

  function stop() {
    isWanted.current = false;
  }
  useEffect(() => stop, []);

  async function fill(spreadsheetId: string, leads: readonly Lead[], columns: ExportColumn[]) {
    let leadsBefore = 0;
    for (const part of chunksOf(leads, SHEET_ROWS_PER_CALL)) {
      if (!isWanted.current) return;
      const rows = exportRows(part, columns);
      await callServer(backend, writeSheetRows, { spreadsheetId, leadsBefore, rows });
      leadsBefore += part.length;
      setFraction(leadsBefore / leads.length);
    }
  }

  const action = useAction(async (leads: readonly Lead[], scope: string) => {
    isWanted.current = true;
    setFraction(0);
    const columns = exportColumns(team, language);
    const { spreadsheetId, url } = await callServer(backend, createSheet, {
      title: `DealDori ${dayjs().format('YYYY-MM-DD')} ${scope}`.slice(0, LONGEST_SHEET_TITLE),
      headings: columns.map(column => column.heading),
      leadCount: leads.length,
    });

    let isWhole = false;
    try {
      await fill(spreadsheetId, leads, columns);
      isWhole = isWanted.current;
    } finally {
      // If this cannot get through, the server deletes it at the next export, or by itself.
      if (!isWhole) callServer(backend, discardSheet, { spreadsheetId }).catch(reportError);
    }
    if (isWhole) await links.open(url);
  });
  return { ...action, stop, fraction };
}
