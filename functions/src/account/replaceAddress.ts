import { refuseAuth } from '../../../domain/account/credentials';
import { refuse } from '../../../domain/refusal';
import type { SignedInUser } from '../core/handlers';
import { readOne } from '../core/records';
import type { Services } from '../services';
import { findMembership } from './membership';
import { proofsIn } from './proofs';

/** The new address is as unproved as the old, just as if the user had signed up with it. */
export async function replaceUnprovedAddress(
  { auth, db }: Services,
  { uid }: SignedInUser,
  email: string,
) {
  if (await readOne(proofsIn(db).doc(uid))) throw refuse('notAllowed');
  const [holder] = (await auth.getUsers([{ email }])).users;
  if (holder && holder.uid !== uid) throw refuseAuth('emailTaken');

  await auth.updateUser(uid, { email, emailVerified: false });
  const membership = await findMembership(db, uid);
  await membership?.data.members.doc(uid).update({ email });
  return { token: await auth.createCustomToken(uid) };
}
