import { refuseAuth } from '../../../domain/account/credentials';
import { MINUTE, SECOND } from '../../../domain/time';
import type { SignedInUser } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import type { Services } from '../services';
import { findMembership, readMembership } from './membership';
import { findProof, proofsIn } from './proofs';

const FRESH_FOR = 5 * MINUTE;

/** A phone that was left unlocked, or was shut out, must not be enough to change an account for good. */
export async function requireFreshSignIn(services: Services, user: SignedInUser): Promise<void> {
  const [proof, membership] = await Promise.all([
    findProof(services, user),
    findMembership(services.db, user.uid),
  ]);
  const oldestAllowed = Math.max(
    (services.clock() - FRESH_FOR) / SECOND,
    proof?.minAuthTime ?? 0,
    membership?.member.minAuthTime ?? 0,
  );
  if (user.auth_time < oldestAllowed) throw refuseAuth('staleSignIn');
}

/** The rules and every call then refuse a sign-in from before `minAuthTime`, in seconds since 1970. */
export function shutOutBefore({ db }: Services, uid: string, minAuthTime: number): Promise<void> {
  return inTransaction({ db }, async transaction => {
    const membership = await readMembership(db, transaction, uid);
    const proof = await transaction.get(proofsIn(db).doc(uid));
    if (membership) transaction.update(membership.data.members.doc(uid), { minAuthTime });
    if (proof.exists) transaction.update(proof.ref, { minAuthTime });
  });
}
