import type { sheets_v4 } from '@googleapis/sheets';
import { z } from 'zod';
import type { Cell } from '../../../../domain/exporting/columns';
import {
  refuseIntegration,
  type createSheet,
  type writeSheetRows,
} from '../../../../domain/integrations/calls';
import type { Caller } from '../../core/handlers';
import type { Services } from '../../services';
import { personalId, readConnected } from '../connections';
import { replyTo, sheetsClient } from '../googleSdk';
import { freshAccessToken } from '../oauth/tokens';
import { withStatus } from '../status';

type Sheets = sheets_v4.Sheets;

const createdSchema = z.object({ spreadsheetId: z.string(), spreadsheetUrl: z.string() });

export function createSpreadsheet(
  services: Services,
  caller: Caller,
  { title, headings, leadCount }: z.output<typeof createSheet.input>,
) {
  // A write cannot begin beyond the grid, so the grid is made to fit.
  const gridProperties = {
    rowCount: leadCount + 1,
    columnCount: headings.length,
    frozenRowCount: 1,
  };
  const requestBody = { properties: { title }, sheets: [{ properties: { gridProperties } }] };

  return withOwnSheets(services, caller, async sheets => {
    const created = await replyTo(sheets.spreadsheets.create({ requestBody }));
    const { spreadsheetId, spreadsheetUrl } = createdSchema.parse(created);
    await putRows(sheets, spreadsheetId, 0, [headings]);
    return { spreadsheetId, url: spreadsheetUrl };
  });
}

export function writeRows(
  services: Services,
  caller: Caller,
  { spreadsheetId, leadsBefore, rows }: z.output<typeof writeSheetRows.input>,
) {
  return withOwnSheets(services, caller, sheets =>
    putRows(sheets, spreadsheetId, leadsBefore + 1, rows),
  );
}

/** RAW keeps a lead's `=…` from becoming a formula. Rows go to a fixed place, so a repeat adds none. */
async function putRows(sheets: Sheets, spreadsheetId: string, rowsAbove: number, rows: Cell[][]) {
  await replyTo(
    sheets.spreadsheets.values.update({
      spreadsheetId,
      range: `A${rowsAbove + 1}`,
      valueInputOption: 'RAW',
      requestBody: { values: rows },
    }),
  );
}

async function withOwnSheets<T>(
  services: Services,
  { data, member }: Caller,
  work: (sheets: Sheets) => Promise<T>,
): Promise<T> {
  const connected = await readConnected(data, personalId('sheets', member.id));
  if (!connected) throw refuseIntegration('notConnected');
  return withStatus(services, connected, async () => {
    const accessToken = await freshAccessToken(services, 'google', connected);
    return work(sheetsClient(services.outside.urls.sheets, accessToken));
  });
}
