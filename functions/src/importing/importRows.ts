import pMap from 'p-map';
import { assignableMembers } from '../../../domain/access';
import type { ImportRequest, ImportSummary } from '../../../domain/importing/calls';
import { planImport } from '../../../domain/importing/plan';
import { createRowReader } from '../../../domain/importing/readRow';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import type { Member } from '../../../domain/model/member';
import { sendAlert } from '../alerts/sendAlert';
import type { Caller } from '../core/handlers';
import { readAll } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { stopClosedEnrolments } from '../sequences/stop';
import type { Services } from '../services';
import type { HeldLock } from './importLock';
import { findKnownLeads, scanAddresses } from './knownLeads';
import { listSources } from './newSources';
import { readAllOptOuts } from './optOuts';
import { placeRows } from './placeRows';
import { writeRows } from './writeRows';
import { offsetsOf } from './zoneOffsets';

interface Run {
  members: Member[];
  lock: HeldLock;
  isResumed: boolean;
}

/** Reads, checks, assigns and writes a file's rows, and alerts their owners. */
export async function importRows(
  services: Services,
  caller: Caller,
  request: ImportRequest,
  run: Run,
): Promise<ImportSummary> {
  const { data, member } = caller;
  const { importId, onMatch } = request;
  const now = services.clock();
  const [scan, { rows, workspace }, hasOptedOut, written] = await Promise.all([
    scanAddresses(data, request.table.rows.length),
    readAndClaim(caller, request, run, now),
    readAllOptOuts(data),
    run.isResumed
      ? readAll(data.leads.where('importId', '==', importId)).then(byId)
      : new Map<string, Lead>(),
  ]);

  // Leads from an earlier try are left out of the plan, which therefore comes out as it did then.
  const known = await findKnownLeads(caller, rows, scan, onMatch);
  const leads = known.leads.filter(lead => !written.has(lead.id));
  const plan = planImport(rows, { ...known, leads }, onMatch);
  const { updates, invalid, kept } = plan;

  const creations = await placeRows(data, request, plan, { written, now });
  const missed = await writeRows(caller, { importId, creations, updates, hasOptedOut, now });

  const created = [...written.values(), ...creations.map(({ lead }) => lead)];
  const colleagues = run.members.filter(other => other.id !== member.id);
  const taken = [...plan.creates, ...updates.map(({ row }) => row)];
  const sources = [...new Set(taken.map(row => row.fields.source))];
  const newSources = sources.filter(source => !workspace.sources.includes(source));
  const lostIds = updates
    .filter(({ row }) => row.fields.status === 'lost')
    .map(each => each.leadId);
  await Promise.all([
    alertOwners(services, data, colleagues, importId, created),
    listSources(data, newSources),
    stopClosedEnrolments(services, data, lostIds),
  ]);

  const skipped = [...plan.skipped, ...missed];
  return {
    counts: {
      created: created.length,
      updated: updates.length - missed.length,
      skipped: skipped.length,
      invalid: invalid.length,
    },
    rejections: [...skipped, ...invalid].sort((a, b) => a.row - b.row),
    kept,
  };
}

async function readAndClaim(
  { data, member }: Caller,
  request: ImportRequest,
  { members, lock }: Run,
  now: number,
) {
  const [workspace, stages] = await Promise.all([readWorkspace(data), readAll(data.stages)]);
  const readRow = createRowReader(request.table, {
    ...request,
    workspace,
    stages,
    owners: assignableMembers(member, members),
    now,
    offsetOn: offsetsOf(member.timeZone),
  });
  const rows = request.table.rows.map(readRow);
  await lock.claim(rows.map(row => row.fields));
  return { rows, workspace };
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
