import { canAssign, oversees } from '../../../domain/access';
import type { ImportRecord, ImportRequest, ImportSummary } from '../../../domain/importing/calls';
import { mapsNameAndContact } from '../../../domain/importing/fields';
import { IMPORT_LIMITS } from '../../../domain/importing/limits';
import { refuseImport } from '../../../domain/importing/refusals';
import type { Member } from '../../../domain/model/member';
import { refuse } from '../../../domain/refusal';
import { DAY } from '../../../domain/time';
import type { Caller } from '../core/handlers';
import { readAll, readOne } from '../core/records';
import type { Services } from '../services';
import { importRows } from './importRows';
import { withImportLock } from './importLock';
import { importsIn, summariesIn } from './records';

/** Starts an import, finishes one that was cut short, or repeats the summary of one that is done. */
export async function runImport(
  services: Services,
  caller: Caller,
  request: ImportRequest,
): Promise<ImportSummary> {
  const { data, member } = caller;
  const { importId: id } = request;
  const members = await readAll(data.members);
  checkRequest(request, member, members);

  return withImportLock(services, data, async lock => {
    const recordRef = importsIn(data).doc(id);
    const summaryRef = summariesIn(data).doc(id);
    const [begun, finished] = await Promise.all([readOne(recordRef), readOne(summaryRef)]);
    if (begun && begun.byMemberId !== member.id) throw refuse('notAllowed');
    if (begun?.undoing) throw refuseImport('undone');
    if (finished) {
      const { counts, rejections, kept } = finished;
      return { counts, rejections, kept };
    }

    const record = begun ?? newRecord(request, member, services.clock());
    await recordRef.set(record);
    const summary = await importRows(services, caller, request, {
      members,
      lock,
      isResumed: begun !== undefined,
    });
    await data.db
      .batch()
      .update(recordRef, { progress: 1, counts: summary.counts })
      .set(summaryRef, { ...summary, id, expiresAt: record.expiresAt })
      .commit();
    return summary;
  });
}

function checkRequest({ mapping, ownerId }: ImportRequest, member: Member, members: Member[]) {
  if (!mapsNameAndContact(mapping)) throw refuse('badInput', { field: 'mapping' });
  const isAllowed = ownerId === null ? canAssign(member) : oversees(member, ownerId);
  if (!isAllowed) throw refuse('notAllowed');
  if (ownerId !== null && !members.some(each => each.id === ownerId && each.active))
    throw refuse('memberGone');
}

function newRecord(
  { importId, fileName }: ImportRequest,
  member: Member,
  now: number,
): ImportRecord {
  return {
    id: importId,
    byMemberId: member.id,
    fileName,
    progress: 0,
    counts: null,
    undoing: null,
    keptIds: [],
    createdAt: now,
    expiresAt: now + IMPORT_LIMITS.undoDays * DAY,
  };
}
