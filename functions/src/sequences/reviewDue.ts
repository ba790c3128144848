import { byId } from '../../../domain/lists';
import { barTo, stepsAhead, type Enrolment } from '../../../domain/sequences/enrolment';
import { readExisting } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { bouncesIn } from './addressLists';
import { afterInterruption } from './afterStep';
import type { EnrolmentChange } from './changeEnrolments';
import type { ClaimedStep } from './channel';
import { sequencesIn } from './collections';
import { readOptOuts } from './optOuts';
import { scheduled } from './schedule';
import { stopping } from './stop';

/** The last check before sending. Each due enrolment gives its step, or a change in place of one. */
export async function reviewDue(
  data: WorkspaceData,
  due: Enrolment[],
  now: number,
): Promise<(ClaimedStep | EnrolmentChange)[]> {
  const { workspace, sequences, leads, owners, hasOptedOut, bounced } = await readAround(data, due);
  const { timeZone } = workspace;

  return due.map(enrolment => {
    const lead = leads.get(enrolment.leadId);
    if (!lead) return stopping(enrolment, 'deleted', now);
    const bar = barTo(lead, hasOptedOut(lead));
    if (bar) return stopping(enrolment, bar, now);
    const sequence = sequences.get(enrolment.sequenceId);
    if (!sequence) return stopping(enrolment, 'sequenceDeleted', now);

    const owner = owners.get(lead.ownerId);
    const around = { enrolment, sequence, lead, owner, workspace };
    if (enrolment.claimedStepId) return afterInterruption(around, enrolment.claimedStepId, now);

    const [step] = stepsAhead(enrolment, sequence);
    if (!step) return { enrolment: scheduled(enrolment, sequence, timeZone), entries: [] };
    const address = step.channel === 'email' ? lead.email : lead.phone;
    return { ...around, step, address: address && !bounced.has(address) ? address : null };
  });
}

async function readAround(data: WorkspaceData, due: Enrolment[]) {
  const sequenceIds = due.map(enrolment => enrolment.sequenceId);
  const leadIds = due.map(enrolment => enrolment.leadId);
  const [workspace, sequences, leads] = await Promise.all([
    readWorkspace(data),
    readExisting(sequencesIn(data), sequenceIds).then(recordsOf),
    readExisting(data.leads, leadIds).then(recordsOf),
  ]);

  const ownerIds = leads.map(lead => lead.ownerId);
  const [owners, hasOptedOut, bounced] = await Promise.all([
    readExisting(data.members, ownerIds).then(recordsOf),
    readOptOuts(data, leads),
    bouncesIn(data).among(leads.flatMap(lead => lead.email ?? [])),
  ]);
  return {
    workspace,
    sequences: byId(sequences),
    leads: byId(leads),
    owners: byId(owners.filter(owner => owner.active)),
    hasOptedOut,
    bounced,
  };
}

function recordsOf<T>(snapshots: { data(): T }[]): T[] {
  return snapshots.map(snapshot => snapshot.data());
}
