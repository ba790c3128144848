import { z } from 'zod';
import { MINUTE } from '../../../../domain/time';
import { forEachDue } from '../../core/forEachDue';
import { asRecords, readOne, recordsIn } from '../../core/records';
import type { WorkspaceData } from '../../core/workspaceData';
import type { Services } from '../../services';
import { personalId, readConnected, type Connected } from '../connections';
import { googleFailureOf } from '../googleSdk';
import { freshAccessToken } from '../oauth/tokens';
import { requestJson } from '../requestJson';
import { wasAnswered } from '../ServiceFailure';
import { noticingFailure } from '../status';

/** A phone sends each part within seconds of the last. */
const ABANDONED_AFTER = 15 * MINUTE;

/** A spreadsheet that has yet to get its last row, under its own id. */
interface UnfinishedSheet {
  id: string;
  memberId: string;
  title: string;
  leadCount: number;
  writtenAt: number;
}

export function unfinishedSheetsIn(data: WorkspaceData) {
  return recordsIn<UnfinishedSheet>(data.workspace, 'unfinishedSheets');
}

/** Deletes a spreadsheet from the member's Drive. One whose Drive is no longer connected is only forgotten. */
export async function discardSpreadsheet(
  services: Services,
  data: WorkspaceData,
  memberId: string,
  spreadsheetId: string,
): Promise<void> {
  const connected = await readConnected(data, personalId('sheets', memberId));
  if (connected)
    await noticingFailure(services, connected, () =>
      deleteFile(services, connected, spreadsheetId),
    );
  const unfinished = unfinishedSheetsIn(data).doc(spreadsheetId);
  if ((await readOne(unfinished))?.memberId === memberId) await unfinished.delete();
}

/** Clears away the exports of phones that lost their signal or were closed. */
export function discardAbandonedSheets(services: Services, now: number): Promise<void> {
  const all = services.db
    .collectionGroup('unfinishedSheets')
    .withConverter(asRecords<UnfinishedSheet>());
  return forEachDue(all, async (found, data) => {
    const { id, memberId, writtenAt } = found.data();
    if (now - writtenAt >= ABANDONED_AFTER) await discardSpreadsheet(services, data, memberId, id);
  });
}

/** The Sheets API cannot delete. Drive's can, under the same scope. */
async function deleteFile(services: Services, connected: Connected, id: string) {
  const { urls, timeout } = services.outside;
  const accessToken = await freshAccessToken(services, 'google', connected);
  const init = { method: 'DELETE', headers: { authorization: `Bearer ${accessToken}` }, timeout };
  try {
    await requestJson(`${urls.drive}/files/${id}`, init, z.unknown(), googleFailureOf);
  } catch (error) {
    if (!wasAnswered(error, 404)) throw error;
  }
}
