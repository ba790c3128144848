import { refuse } from '../../../domain/refusal';
import type { ExportReport } from '../../../domain/team/calls';
import type { Caller, SignedInUser } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import { workspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { addToAuditLog, auditEntryOf } from './auditLog';

/** Also taken from a member who has left since. A line that is in the log is never changed. */
export async function logExport(
  { db, clock }: Services,
  user: SignedInUser,
  { id: key, workspaceId, at, ...file }: ExportReport,
) {
  const data = workspaceData(db, workspaceId);
  const member = await readOne(data.members.doc(user.uid));
  if (!member) throw refuse('notMember');

  const deed = { ...file, kind: 'export', key, at: Math.min(at, clock()) } as const;
  const { reference, entry } = auditEntryOf({ data, member }, deed);
  await inTransaction(data, async transaction => {
    if (!(await transaction.get(reference)).exists) transaction.create(reference, entry);
  });
}

export function storeExportSwitch(
  { clock }: Services,
  caller: Caller,
  { agentsMayExport }: { agentsMayExport: boolean },
) {
  const { workspace } = caller.data;
  return inTransaction(caller.data, async transaction => {
    if ((await transaction.get(workspace)).data()?.agentsMayExport === agentsMayExport) return;
    const at = clock();
    transaction.update(workspace, { agentsMayExport });
    addToAuditLog(transaction, caller, { kind: 'exportSwitch', agentsMayExport, key: `${at}`, at });
  });
}
