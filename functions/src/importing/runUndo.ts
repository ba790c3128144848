import pMap from 'p-map';
import { oversees } from '../../../domain/access';
import type { Undoing } from '../../../domain/importing/calls';
import { IMPORT_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import { chunksOf } from '../../../domain/lists';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { readOne } from '../core/records';
import { isWorkedOnSinceImport, rewriteLeads } from '../core/rewriteLeads';
import type { WorkspaceData } from '../core/workspaceData';
import { VALUES_PER_QUERY } from '../intake/findMatches';
import type { Services } from '../services';
import { withImportLock } from './importLock';
import { importsIn } from './records';

/** Work on a lead that does not raise its revision. */
const RELATED_WORK = ['tasks', 'enrolments'];

/** Deletes the leads that an import created, except those worked on since or out of the member's reach. */
export function runUndo(
  services: Services,
  { data, member }: Caller,
  { importId }: { importId: string },
): Promise<Undoing> {
  return withImportLock(services, data, async () => {
    const now = services.clock();
    const recordRef = importsIn(data).doc(importId);
    const record = await readOne(recordRef);
    if (!record || record.expiresAt <= now)
      throw refuseImport('tooOldToUndo', { days: IMPORT_LIMITS.undoDays });
    if (record.byMemberId !== member.id && member.role !== 'admin') throw refuse('notAllowed');
    if (record.undoing) return record.undoing;

    const undoing = await deleteUntouched(data, member, importId, now);
    await recordRef.update({ undoing });
    return undoing;
  });
}

async function deleteUntouched(
  data: WorkspaceData,
  member: Member,
  importId: string,
  now: number,
): Promise<Undoing> {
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
  return { removed: leadIds.length - kept.size, kept: kept.size };
}

async function leadsWithRelatedWork(data: WorkspaceData, leadIds: string[]): Promise<Set<string>> {
  const queries = RELATED_WORK.flatMap(collection =>
    chunksOf(leadIds, VALUES_PER_QUERY).map(ids =>
      data.workspace.collection(collection).where('leadId', 'in', ids).select('leadId'),
    ),
  );
  const found = await pMap(queries, query => query.get(), { concurrency: 8 });
  return new Set(found.flatMap(({ docs }) => docs.map(work => work.get('leadId'))));
}
