import pMap from 'p-map';
import { byId } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { barTo, ended, stepsAhead, type Enrolment } from '../../../domain/sequences/enrolment';
import type { Step } from '../../../domain/sequences/sequence';
import { readExisting } from '../core/records';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { bouncesIn } from './addressLists';
import { afterInterruption } from './afterStep';
import { quietly, type EnrolmentChange } from './changeEnrolments';
import type { ClaimedStep } from './channel';
import { sequencesIn } from './collections';
import { obstacleTo } from './obstacles';
import { readOptOuts } from './optOuts';
import { goesAtAnyHour, scheduled, withinHours } from './schedule';
import { stopping, stoppingAtBar } from './stop';
import { userIdsOf } from './whatsAppSenders';

type Reviewed = ClaimedStep | EnrolmentChange;

/** The last check before sending. Each due enrolment gives its step, or a change in place of one. */
export async function reviewDue(
  services: Services,
  data: WorkspaceData,
  due: Enrolment[],
  now: number,
): Promise<Reviewed[]> {
  const [{ workspace, sequences, leads, owners, hasOptedOut, bounced }, whatsApp] =
    await Promise.all([readAround(data, due), services.whatsApp.stateOf(data, now)]);
  const opensAt = withinHours(now, workspace);

  async function addressFor({ channel }: Step, { id, email, phone, secondPhone }: Lead) {
    if (channel === 'email') return email && !bounced.has(email) ? email : null;
    return phone ?? secondPhone ?? (await userIdsOf(data, id))[0] ?? null;
  }

  return pMap(due, async (enrolment): Promise<Reviewed> => {
    const lead = leads.get(enrolment.leadId);
    if (!lead) return quietly(ended(enrolment, 'stopped', 'deleted'));
    const bar = barTo(lead, hasOptedOut(lead));
    if (bar) return stoppingAtBar(enrolment, lead, bar, now);
    const sequence = sequences.get(enrolment.sequenceId);
    if (!sequence) return stopping(enrolment, 'sequenceDeleted', now);

    const around = { enrolment, sequence, lead, owner: owners.get(lead.ownerId), workspace };
    if (enrolment.claimedStepId) return afterInterruption(around, enrolment.claimedStepId, now);

    const [step] = stepsAhead(enrolment, sequence);
    if (!step) return quietly(scheduled(enrolment, sequence, workspace));
    // A retry, or the end of a hold, can fall at any hour.
    if (opensAt > now && !goesAtAnyHour(enrolment, step, now))
      return quietly(enrolment, { nextRunAt: opensAt });

    const address = await addressFor(step, lead);
    const obstacle = address === null ? null : obstacleTo({ ...around, step }, whatsApp);
    return { ...around, step, address, obstacle };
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
