import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { Undoing } from '../../../domain/importing/calls';
import { IMPORT_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { isWorkedOnSinceImport, rewriteLeads } from '../core/rewriteLeads';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { writeAuditLog } from '../team/auditLog';
import { readOfLeads } from './histories';
import { withImportLock } from './importLock';
import { importsIn } from './records';

/** Work on a lead that does not raise its revision. */
const RELATED_WORK = ['tasks', 'enrolments'];

const MOST_KEPT_NAMED = 50;

/** Deletes the leads that an import created, except those worked on since or out of the member's reach. */
export function runUndo(
  services: Services,
  caller: Caller,
  { importId }: { importId: string },
): Promise<Undoing> {
  const { data, member } = caller;
  return withImportLock(services, data, async lock => {
    await lock.claim([]);
    const now = services.clock();
    const recordRef = importsIn(data).doc(importId);
    const record = await readOne(recordRef);
    if (!record || record.expiresAt <= now)
      throw refuseImport('tooOldToUndo', { days: IMPORT_LIMITS.undoDays });
    if (record.byMemberId !== member.id && member.role !== 'admin') throw refuse('notAllowed');
    if (record.undoing) return record.undoing;

    const { removed, keptIds } = await deleteUntouched(data, member, importId, now);
    if (removed > 0)
      await writeAuditLog(caller, { kind: 'bulkDeletion', count: removed, key: importId, at: now });
    const undoing = { removed, kept: keptIds.length };
    await recordRef.update({ undoing, keptIds: keptIds.slice(0, MOST_KEPT_NAMED) });
    return undoing;
  });
}

async function deleteUntouched(data: WorkspaceData, member: Member, importId: string, now: number) {
  const imported = data.leads.where('importId', '==', importId);
  const leadIds = (await imported.select().get()).docs.map(lead => lead.id);
  const withWork = await leadsWithRelatedWork(data, leadIds);

  const kept = new Set<string>();
  await rewriteLeads(data, imported, lead => {
    if (lead.deletedAt !== null) return null;
    const isUntouched = !isWorkedOnSinceImport(lead) && !withWork.has(lead.id);
    if (isUntouched && oversees(member, lead.ownerId)) return { deletedAt: now };
    kept.add(lead.id);
    return null;
  });
  return { removed: leadIds.length - kept.size, keptIds: [...kept] };
}

async function leadsWithRelatedWork(data: WorkspaceData, leadIds: string[]): Promise<Set<string>> {
  const found = await pMap(RELATED_WORK, collection =>
    readOfLeads(data.workspace.collection(collection).select('leadId'), leadIds),
  );
  return new Set(found.flat().map(work => work.leadId));
}
