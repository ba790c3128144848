import {
  anonymised,
  colleaguesOf,
  isHandoverUnfinished,
  suggestedHeirIds,
  type Leaver,
} from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import { deleteTree } from '../core/deleteTree';
import type { SignedInUser } from '../core/handlers';
import { asRecords, readAll, stored } from '../core/records';
import { usersIn, workspaceAround } from '../core/workspaceData';
import { deactivate, leave } from '../members/deactivate';
import type { Services } from '../services';
import { closeWorkspace } from './eraseWorkspace';
import { farewellsIn } from './farewells';
import { findMembership, type Membership } from './membership';
import { proofsIn } from './proofs';

/** The sign-in goes last, so that a run that was cut off can be made again. */
export async function eraseAccount(
  services: Services,
  { uid, email }: Pick<SignedInUser, 'uid' | 'email'>,
): Promise<void> {
  const { db, auth } = services;
  const membership = await findMembership(db, uid);
  if (membership) await leaveOrClose(services, membership);
  if (email) await eraseMemberRecords(services, uid, email);
  const batch = db.batch();
  for (const kept of [usersIn(db), proofsIn(db), farewellsIn(db)]) batch.delete(kept.doc(uid));
  await batch.commit();
  await auth.deleteUser(uid);
}

async function leaveOrClose(services: Services, { member, data }: Membership) {
  const isAlone = colleaguesOf(member, await readAll(data.members)).length === 0;
  await (isAlone ? closeWorkspace(services, data) : leave(services, { member, data }));
}

async function eraseMemberRecords(services: Services, uid: string, email: string) {
  const records = await services.db
    .collectionGroup('members')
    .withConverter(asRecords<Member>())
    .where('email', '==', email)
    .get();
  for (const record of records.docs.filter(({ id }) => id === uid)) {
    await finishHandover(services, { member: record.data(), data: workspaceAround(record.ref) });
    await Promise.all((await record.ref.listCollections()).map(deleteTree));
    await record.ref.update(stored<Leaver>({ ...anonymised(record.data()), heirIds: [] }));
  }
}

/** Once a member's record has gone, no Admin could finish a handover that was cut off. */
async function finishHandover(services: Services, { member, data }: Membership) {
  if (!isHandoverUnfinished(member)) return;
  const heirIds = suggestedHeirIds(member, await readAll(data.members));
  await deactivate(services, { data }, { memberId: member.id, heirIds });
}
