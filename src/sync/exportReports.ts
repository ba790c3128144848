import { reportExport, type ExportReport } from '../../domain/team/calls';
import { callServer } from '../api/callServer';
import { failureOf } from '../api/failure';
import type { Services } from '../services/Services';
import { reportError } from '../utils/reportError';

type Device = Pick<Services, 'storage' | 'firebase'>;

/** Kept with the phone's own settings, which signing out does not wipe. They name no lead. */
const folderOf = (uid: string) => `phone/exports/${uid}/`;

export function keepExportReport({ storage }: Device, uid: string, report: ExportReport) {
  return storage.setMany({ [folderOf(uid) + report.id]: JSON.stringify(report) });
}

/** Sends the signed-in user's reports. It never rejects: what was not sent waits for the next time. */
export async function sendExportReports({ storage, firebase }: Device): Promise<void> {
  const uid = firebase.auth.currentUser?.uid;
  if (!uid) return;
  try {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(folderOf(uid)));
    for (const [key, text] of Object.entries(await storage.getMany(keys))) {
      if (firebase.auth.currentUser?.uid !== uid) return;
      if (text !== null)
        await callServer(firebase, reportExport, JSON.parse(text)).catch(unlessRefused);
      await storage.removeMany([key]);
    }
  } catch (error) {
    if (failureOf(error).kind === 'crashed') reportError(error);
  }
}

/** A refusal means that the workspace is gone, and its log with it. */
function unlessRefused(error: unknown) {
  if (failureOf(error).kind !== 'refused') throw error;
}
