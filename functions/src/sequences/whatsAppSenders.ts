import { readAll, recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** The lead that a person's WhatsApp messages last went to. */
interface Sender {
  id: string;
  /** Their business-scoped id, which serves as an address where they hide their phone. */
  userId: string | null;
  /** Absent while their first lead is being made. */
  leadId?: string;
  at: number;
}

export function sendersIn(data: WorkspaceData) {
  return recordsIn<Sender>(data.workspace, 'whatsAppSenders');
}

/** The business-scoped ids that a lead has written under, latest first. */
export async function userIdsOf(data: WorkspaceData, leadId: string): Promise<string[]> {
  const senders = await readAll(sendersIn(data).where('leadId', '==', leadId));
  return senders.sort((a, b) => b.at - a.at).flatMap(({ userId }) => userId ?? []);
}
