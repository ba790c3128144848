import type { Firestore } from 'firebase-admin/firestore';
import type { SignedInUser } from '../core/handlers';
import { readOne, recordsIn } from '../core/records';
import type { Services } from '../services';

/**
 * Says that whoever holds an account also reads its address's mail. Firebase's
 * `emailVerified` does not: a stranger can sign up with an address, have Firebase
 * mail its owner a verification link, and keep their password when it is clicked.
 */
export interface Proof {
  /** The account's uid. */
  id: string;
  email: string;
  /** A sign-in older than this, in seconds since 1970, may be a stranger's. */
  minAuthTime: number;
}

export function proofsIn(db: Firestore) {
  return recordsIn<Proof>(db, 'proofs');
}

export async function recordProof({ db, auth }: Services, proof: Proof): Promise<void> {
  await auth.updateUser(proof.id, { emailVerified: true });
  await proofsIn(db).doc(proof.id).set(proof);
}

/** The proof of an account's present address, if there is one. */
export async function findProof(
  { db }: Services,
  { uid, email }: Pick<SignedInUser, 'uid' | 'email'>,
): Promise<Proof | undefined> {
  const proof = await readOne(proofsIn(db).doc(uid));
  return proof?.email === email ? proof : undefined;
}

/** The same, but only if it vouches for this very sign-in. */
export async function findProofOfSignIn(services: Services, user: SignedInUser) {
  const proof = await findProof(services, user);
  return proof && user.auth_time >= proof.minAuthTime ? proof : undefined;
}
