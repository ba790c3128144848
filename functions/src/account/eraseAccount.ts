import { colleaguesOf, isHandoverUnfinished } from '../../../domain/members/roster';
import type { Member } from '../../../domain/model/member';
import type { SignedInUser } from '../core/handlers';
import { asRecords, readAll } from '../core/records';
import { usersIn } from '../core/workspaceData';
import { leave } from '../members/deactivate';
import type { Services } from '../services';
import { closeWorkspace } from './eraseWorkspace';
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
  await db.batch().delete(usersIn(db).doc(uid)).delete(proofsIn(db).doc(uid)).commit();
  await auth.deleteUser(uid);
}

async function leaveOrClose(services: Services, { member, data }: Membership) {
  const isAlone = colleaguesOf(member, await readAll(data.members)).length === 0;
  await (isAlone ? closeWorkspace(services, data) : leave(services, { member, data }));
}

/** A record whose handover is unfinished stays, or an Admin could not find the leads that it owns. */
async function eraseMemberRecords({ db }: Services, uid: string, email: string) {
  const records = await db
    .collectionGroup('members')
    .withConverter(asRecords<Member>())
    .where('email', '==', email)
    .get();
  for (const record of records.docs) {
    if (record.id === uid && !isHandoverUnfinished(record.data()))
      await db.recursiveDelete(record.ref);
  }
}
