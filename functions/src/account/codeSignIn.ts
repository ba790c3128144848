import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import type { proveAddress, redeemCode, UnprovedAccount } from '../../../domain/account/calls';
import { refuse } from '../../../domain/refusal';
import { SECOND } from '../../../domain/time';
import type { SignedInUser, Visitor } from '../core/handlers';
import { readWorkspace } from '../core/workspaceData';
import type { Services } from '../services';
import { checkCode } from './codes';
import { eraseAccount } from './eraseAccount';
import { findMembership } from './membership';
import { findProof, recordProof } from './proofs';
import { shutOutBefore } from './signIns';

export async function signInByCode(
  services: Services,
  _: Visitor,
  { email, code, newPassword, ifUnproved, ifUnknown }: z.output<typeof redeemCode.input>,
) {
  await checkCode(services, email, code, { spends: false });
  const [user] = (await services.auth.getUsers([{ email }])).users;
  if (!user && ifUnknown === 'report') return { isUnknown: true as const };
  const isUnproved = user !== undefined && !(await findProof(services, user));
  if (isUnproved && ifUnproved === 'report')
    return { unproved: await describeUnproved(services, user.uid) };

  await checkCode(services, email, code, { spends: true });
  const isDisowned = isUnproved && ifUnproved === 'disown';
  if (isDisowned) await eraseAccount(services, user);
  if (!user || isDisowned)
    return tokenFor(services, await createProvedUser(services, email, newPassword));

  if (newPassword) await replacePassword(services, user.uid, email, newPassword);
  return tokenFor(services, user.uid);
}

/** The caller has shown both the password and the code, so the password is the address owner's. */
export async function proveOwnAddress(
  services: Services,
  user: SignedInUser,
  { code }: z.output<typeof proveAddress.input>,
) {
  const { uid, email, auth_time: minAuthTime } = user;
  if (!email) throw refuse('notAllowed');
  await checkCode(services, email, code, { spends: true });
  if (!(await findProof(services, user)))
    await recordProof(services, { id: uid, email, minAuthTime });
  return tokenFor(services, uid);
}

async function describeUnproved({ db }: Services, uid: string): Promise<UnprovedAccount> {
  const membership = await findMembership(db, uid);
  return { workspaceName: membership ? (await readWorkspace(membership.data)).name : null };
}

async function createProvedUser(services: Services, email: string, password?: string) {
  const { uid } = await services.auth.createUser({ email, password });
  await recordProof(services, { id: uid, email, minAuthTime: 0 });
  return uid;
}

/** Shuts out the old password and every sign-in so far, whose ID tokens would last another hour. */
async function replacePassword(services: Services, uid: string, email: string, password: string) {
  const { auth, clock } = services;
  await auth.updateUser(uid, { password });
  await auth.revokeRefreshTokens(uid);
  // Sign-ins are timed in whole seconds, so the next must not share one with the last.
  await sleep(SECOND);
  const minAuthTime = Math.floor(clock() / SECOND);
  await shutOutBefore(services, uid, minAuthTime);
  await recordProof(services, { id: uid, email, minAuthTime });
}

async function tokenFor({ auth }: Services, uid: string) {
  return { token: await auth.createCustomToken(uid) };
}
