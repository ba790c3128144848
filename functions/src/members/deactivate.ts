import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { deactivateMember } from '../../../domain/members/calls';
import { naturalHeir, type Leaver } from '../../../domain/members/roster';
import { refuse } from '../../../domain/refusal';
import { farewellsIn, recordFarewells } from '../account/farewells';
import { deleteTree } from '../core/deleteTree';
import type { Caller } from '../core/handlers';
import { readAll, readOne, stored } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { Services } from '../services';
import { handOver } from './handover';
import { scheduleHandoverSweep } from './handoverSweeps';
import { changeMember } from './positions';

/** These hold a member's own connections, such as their mailbox. */
const PERSONAL_COLLECTIONS = ['secrets', 'integrations'];

/** An Admin's deactivation. The member's phone asks why as soon as it loses access, so that is stored first. */
export async function remove(
  services: Services,
  caller: Caller,
  input: z.output<typeof deactivateMember.input>,
): Promise<void> {
  const member = await readOne(caller.data.members.doc(input.memberId));
  if (member?.active) await recordFarewells(services, caller.data, [member.id], 'removed');
  await deactivate(services, caller, input);
}

/** Access ends with the first commit. Every later step can be repeated, and does only what is left. */
export async function deactivate(
  services: Services,
  { data }: Pick<Caller, 'data'>,
  input: z.output<typeof deactivateMember.input>,
): Promise<void> {
  const heirIds = [...new Set(input.heirIds)];
  const leaver = await endAccess(services, data, input.memberId, heirIds);
  await scheduleHandoverSweep(data, leaver, services.clock());
  await detach(data, leaver.id);
  await handOver(services, data, leaver, heirIds);
  await data.members.doc(leaver.id).update(stored<Leaver>({ heirIds: [] }));
}

export async function leave(
  services: Services,
  { data, member }: Pick<Caller, 'data' | 'member'>,
): Promise<void> {
  const heir = naturalHeir(member, await readAll(data.members));
  await farewellsIn(services.db).doc(member.id).delete();
  await deactivate(services, { data }, { memberId: member.id, heirIds: [heir.id] });
}

function endAccess(services: Services, data: WorkspaceData, memberId: string, heirIds: string[]) {
  return changeMember(services, data, memberId, (member: Leaver, others) => {
    const isColleague = (id: string) => others.some(other => other.id === id && other.active);
    if (!heirIds.every(isColleague)) throw refuse('memberGone');
    // The heirs of a run that was cut off have yet to be alerted.
    const allHeirIds = [...new Set([...(member.heirIds ?? []), ...heirIds])];
    return { ...member, active: false, heirIds: allHeirIds };
  });
}

/** Takes a member out of the assignment rules, and drops their connections and their inbox. */
async function detach(data: WorkspaceData, memberId: string) {
  const batch = data.db.batch();
  const rules = await data.rules.where('assigneeIds', 'array-contains', memberId).get();
  rules.forEach(rule => batch.update(rule.ref, { assigneeIds: FieldValue.arrayRemove(memberId) }));
  for (const name of PERSONAL_COLLECTIONS) {
    const theirs = await data.workspace.collection(name).where('memberId', '==', memberId).get();
    theirs.forEach(document => batch.delete(document.ref));
  }
  await batch.commit();
  await deleteTree(data.notificationsOf(memberId));
}
