import type { AlertContent } from '../../../domain/alerts/alert';
import { passedOn, planReassignment } from '../../../domain/leads/reassignment';
import { isClosed } from '../../../domain/leads/standing';
import { byId, chunksOf } from '../../../domain/lists';
import type { Leaver } from '../../../domain/members/roster';
import type { Task } from '../../../domain/model/task';
import { sendAlert } from '../alerts/sendAlert';
import { derivedId } from '../core/ids';
import { readAll, readExisting } from '../core/records';
import { retryIfContended } from '../core/retry';
import { rewriteLeads } from '../core/rewriteLeads';
import { leadUpdate, type WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';

const TASKS_PER_COMMIT = 250;

/** What a handover needs to know of its leaver. `heirIds` includes the heirs of earlier runs. */
export type Giver = Pick<Required<Leaver>, 'id' | 'joinedAt' | 'heirIds'>;

/** Shares what the leaver still has among the heirs, and tells them. */
export async function handOver(
  services: Services,
  data: WorkspaceData,
  leaver: Giver,
  heirIds: string[],
): Promise<void> {
  await handOverLeads(data, leaver, heirIds, services.clock());
  const tasks = await handOverTasks(data, leaver, heirIds);
  await alertHeirs(services, data, leaver, tasks);
}

async function handOverLeads(
  data: WorkspaceData,
  leaver: Giver,
  heirIds: string[],
  now: number,
): Promise<void> {
  const heirs = (await readExisting(data.members, heirIds)).map(heir => heir.data());
  // Each kind is dealt apart, so that the open work is shared evenly.
  const nextHeirOf = {
    open: inTurn(heirs),
    closed: inTurn([...heirs].reverse()),
    deleted: inTurn(heirs),
  };

  await rewriteLeads(data, data.leads.where('ownerId', '==', leaver.id), (lead, batch) => {
    if (lead.ownerId !== leaver.id) return null;
    const isDeleted = lead.deletedAt !== null;
    const liveKind = isClosed(lead) ? 'closed' : 'open';
    const owner = nextHeirOf[isDeleted ? 'deleted' : liveKind]();
    const id = derivedId('handover', lead.id, lead.revision);
    const planned = planReassignment(lead, [], { id, owner, byMemberId: null, at: now });
    const shareId = isDeleted ? null : shareIdOf(leaver, owner.id);
    const departure = { ...planned.departure, shareId };
    batch.set(data.departures.doc(departure.id), departure);
    batch.set(data.activities.doc(id), planned.activity);
    return { ownerId: owner.id };
  });
}

/** A task about a lead goes to that lead's owner, who can see it. Returns the tasks as they now stand. */
async function handOverTasks(
  data: WorkspaceData,
  leaver: Giver,
  heirIds: string[],
): Promise<Task[]> {
  const nextHeir = inTurn(heirIds);
  const open = data.tasks.where('assigneeId', '==', leaver.id).where('done', '==', false);
  const handed: Task[] = [];

  await retryIfContended(async () => {
    for (const tasks of chunksOf(await readAll(open), TASKS_PER_COMMIT)) {
      const leadIds = tasks.flatMap(task => task.leadId ?? []);
      const leads = byId(await readExisting(data.leads, leadIds));
      const ownerOf = ({ leadId }: Task) => (leadId ? leads.get(leadId)?.data().ownerId : null);
      const moved = tasks.map(task => passedOn(task, ownerOf(task) ?? nextHeir()));

      const batch = data.db.batch();
      for (const { id, assigneeId, createdById } of moved)
        batch.update(data.tasks.doc(id), { assigneeId, createdById });
      for (const lead of leads.values()) batch.update(lead.ref, leadUpdate({}));
      await batch.commit();
      handed.push(...moved);
    }
  });
  return handed;
}

/** Each heir gets one alert: of their leads, or of a task if they got no lead. */
async function alertHeirs(
  services: Services,
  data: WorkspaceData,
  leaver: Giver,
  tasks: Task[],
): Promise<void> {
  const assigneeIds = tasks.map(task => task.assigneeId);
  const heirs = await readExisting(data.members, [...leaver.heirIds, ...assigneeIds]);
  await Promise.all(
    heirs.map(async heir => {
      const id = shareIdOf(leaver, heir.id);
      const share = await data.departures.where('shareId', '==', id).count().get();
      const task = tasks.find(each => each.assigneeId === heir.id);
      const content = alertAbout(share.data().count, task);
      if (content) await sendAlert(services, data, heir.data(), { ...content, id, leadId: null });
    }),
  );
}

function alertAbout(count: number, task: Task | undefined): AlertContent | undefined {
  if (count > 0) return { kind: 'leadsAssigned', params: { count } };
  return task && { kind: 'taskAssigned', params: { title: task.title } };
}

/** Marks the departures of one heir's leads, so they can be counted however many runs it took. */
function shareIdOf(leaver: Giver, heirId: string): string {
  return derivedId('handover', leaver.id, leaver.joinedAt, heirId);
}

function inTurn<Heir>(heirs: readonly Heir[]): () => Heir {
  let turn = 0;
  return () => {
    const heir = heirs[turn++ % heirs.length];
    if (!heir) throw new Error('A handover needs an heir');
    return heir;
  };
}
