import type { sheets_v4 } from '@googleapis/sheets';
import { z } from 'zod';
import type { Cell } from '../../../../domain/exporting/columns';
import {
  refuseIntegration,
  type createSheet,
  type writeSheetRows,
} from '../../../../domain/integrations/calls';
import type { Language } from '../../../../domain/model/member';
import { refuse } from '../../../../domain/refusal';
import { mayExport } from '../../../../domain/team/audit';
import type { Caller } from '../../core/handlers';
import { readAll, readOne } from '../../core/records';
import { readWorkspace } from '../../core/workspaceData';
import type { Services } from '../../services';
import { writeAuditLog } from '../../team/auditLog';
import { personalId, readConnected } from '../connections';
import { replyTo, sheetsClient } from '../googleSdk';
import { freshAccessToken } from '../oauth/tokens';
import { withStatus } from '../status';
import { discardSpreadsheet, unfinishedSheetsIn } from './unfinished';

type Sheets = sheets_v4.Sheets;

const createdSchema = z.object({ spreadsheetId: z.string(), spreadsheetUrl: z.string() });

/** Leads a spreadsheet's title until its last row is in, in case it cannot be deleted. */
const UNFINISHED: Record<Language, string> = { en: 'Unfinished', hi: 'अधूरी' };

export async function createSpreadsheet(
  services: Services,
  caller: Caller,
  { title, headings, leadCount }: z.output<typeof createSheet.input>,
) {
  const { data, member } = caller;
  if (!mayExport(member, await readWorkspace(data))) throw refuse('notAllowed');
  for (const { id } of await readAll(unfinishedSheetsIn(data).where('memberId', '==', member.id))) {
    await discardSpreadsheet(services, data, member.id, id);
  }

  // A write cannot begin beyond the grid, so the grid is made to fit.
  const gridProperties = {
    rowCount: leadCount + 1,
    columnCount: headings.length,
    frozenRowCount: 1,
  };
  const requestBody = {
    properties: { title: `${UNFINISHED[member.language]}: ${title}` },
    sheets: [{ properties: { gridProperties } }],
  };

  return withOwnSheets(services, caller, async sheets => {
    const created = await replyTo(sheets.spreadsheets.create({ requestBody }));
    const { spreadsheetId: id, spreadsheetUrl: url } = createdSchema.parse(created);
    const unfinished = { id, memberId: member.id, title, leadCount, writtenAt: services.clock() };
    await unfinishedSheetsIn(data).doc(id).set(unfinished);
    await putRows(sheets, id, 0, [headings]);
    return { spreadsheetId: id, url };
  });
}

export function writeRows(
  services: Services,
  caller: Caller,
  { spreadsheetId, leadsBefore, rows }: z.output<typeof writeSheetRows.input>,
) {
  return withOwnSheets(services, caller, async sheets => {
    await putRows(sheets, spreadsheetId, leadsBefore + 1, rows);
    const reference = unfinishedSheetsIn(caller.data).doc(spreadsheetId);
    const unfinished = await readOne(reference);
    // The last part has come again.
    if (!unfinished) return;

    const { title, leadCount: count } = unfinished;
    const at = services.clock();
    if (leadsBefore + rows.length < count) {
      await reference.set({ ...unfinished, writtenAt: at });
      return;
    }
    await retitle(sheets, spreadsheetId, title);
    await writeAuditLog(caller, {
      kind: 'export',
      format: 'sheets',
      count,
      key: spreadsheetId,
      at,
    });
    await reference.delete();
  });
}

async function retitle(sheets: Sheets, spreadsheetId: string, title: string) {
  const requests = [{ updateSpreadsheetProperties: { properties: { title }, fields: 'title' } }];
  await replyTo(sheets.spreadsheets.batchUpdate({ spreadsheetId, requestBody: { requests } }));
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
    return work(sheetsClient(services.outside, accessToken));
  });
}
