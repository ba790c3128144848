import pMap from 'p-map';
import { assignableMembers, oversees } from '../../../domain/access';
import type { ImportRequest, ImportSummary } from '../../../domain/importing/calls';
import { planImport } from '../../../domain/importing/plan';
import { createRowReader, type ReadRow } from '../../../domain/importing/readRow';
import { importedLead } from '../../../domain/importing/rowToLead';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { sendAlert } from '../alerts/sendAlert';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import { readAll } from '../core/records';
import { retryIfContended } from '../core/retry';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { loadRotation } from '../intake/rotation';
import type { Services } from '../services';
import { findKnownLeads } from './knownLeads';
import { readAllOptOuts } from './optOuts';
import { writeRows, type Creation } from './writeRows';
import { offsetsOf } from './zoneOffsets';

/** A row always makes the same lead, however often its import is sent. */
const leadIdOf = (importId: string, row: ReadRow) => derivedId(importId, row.number);

/** Reads, checks, assigns and writes a file's rows, and alerts their owners. */
export async function importRows(
  services: Services,
  caller: Caller,
  request: ImportRequest,
  { members, isResumed }: { members: Member[]; isResumed: boolean },
): Promise<ImportSummary> {
  const { data, member } = caller;
  const { importId, updatesExisting } = request;
  const now = services.clock();
  const rows = await readRows(caller, request, members, now);

  // Leads from an earlier try are left out of the plan, which therefore comes out as it did then.
  const earlier = byId(
    isResumed ? await readAll(data.leads.where('importId', '==', importId)) : [],
  );
  const contacts = rows.map(row => row.fields);
  const [known, hasOptedOut] = await Promise.all([
    findKnownLeads(data, contacts),
    readAllOptOuts(data),
  ]);
  const plan = planImport(
    rows,
    known.filter(lead => !earlier.has(lead.id)),
    lead => updatesExisting && oversees(member, lead.ownerId),
  );

  const unwritten = plan.creates.filter(row => !earlier.has(leadIdOf(importId, row)));
  const creations = await assignOwners(data, members, request, unwritten, now);
  const missed = await writeRows(caller, {
    importId,
    creations,
    updates: plan.updates,
    hasOptedOut,
    now,
  });

  const created = [...earlier.values(), ...creations.map(creation => creation.lead)];
  const colleagues = members.filter(other => other.id !== member.id);
  await alertOwners(services, data, colleagues, importId, created);

  const skipped = [...plan.skipped, ...missed];
  return {
    counts: {
      created: created.length,
      updated: plan.updates.length - missed.length,
      skipped: skipped.length,
      invalid: plan.invalid.length,
    },
    rejections: [...skipped, ...plan.invalid].sort((a, b) => a.row - b.row),
  };
}

async function readRows(
  { data, member }: Caller,
  { table, mapping, fallbackSource }: ImportRequest,
  members: Member[],
  now: number,
): Promise<ReadRow[]> {
  const [workspace, stages] = await Promise.all([readWorkspace(data), readAll(data.stages)]);
  const readRow = createRowReader(table, {
    workspace,
    stages,
    owners: assignableMembers(member, members),
    mapping,
    fallbackSource,
    language: member.language,
    now,
    offsetOn: offsetsOf(member.timeZone),
  });
  return table.rows.map(readRow);
}

/** Takes the whole file's turns in one commit, so the next import or enquiry carries on from them. */
function assignOwners(
  data: WorkspaceData,
  members: Member[],
  { importId, ownerId: chosenOwnerId }: ImportRequest,
  rows: ReadRow[],
  now: number,
): Promise<Creation[]> {
  return retryIfContended(async ({ isLate }) => {
    const rotation = await loadRotation(data, members);
    const creations = rows.map(row => {
      const ownerId = row.ownerId ?? chosenOwnerId ?? rotation.nextOwner(row.fields);
      const lead = importedLead(row, { id: leadIdOf(importId, row), ownerId, importId }, now);
      return { lead, note: row.note };
    });
    const batch = data.db.batch();
    if (!isLate) rotation.saveTurns(batch);
    await batch.commit();
    return creations;
  });
}

async function alertOwners(
  services: Services,
  data: WorkspaceData,
  owners: Member[],
  importId: string,
  leads: Lead[],
) {
  async function alertOwner(owner: Member) {
    const count = leads.filter(lead => lead.ownerId === owner.id).length;
    if (count === 0) return;
    await sendAlert(services, data, owner, {
      id: `import-${importId}`,
      kind: 'leadsAssigned',
      params: { count },
      leadId: null,
    });
  }
  await pMap(owners, alertOwner, { concurrency: 10 });
}
