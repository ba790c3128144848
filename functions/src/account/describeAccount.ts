import type { Account } from '../../../domain/account/calls';
import { refuseAuth } from '../../../domain/account/credentials';
import type { SignedInUser } from '../core/handlers';
import { invitationsTo } from '../members/invites';
import type { Services } from '../services';
import { findProofOfSignIn } from './proofs';

export async function describeAccount(services: Services, user: SignedInUser): Promise<Account> {
  const { uid, email } = user;
  const [record] = (await services.auth.getUsers([{ uid }])).users;
  // A token outlives an account that was deleted from another phone.
  if (!record || !email) throw refuseAuth('staleSignIn');

  const [proof, invitations] = await Promise.all([
    findProofOfSignIn(services, user),
    invitationsTo(services, email),
  ]);
  return {
    email,
    hasPassword: record.providerData.some(provider => provider.providerId === 'password'),
    isProved: proof !== undefined,
    isInvited: invitations.length > 0,
    invitations: proof ? invitations : [],
  };
}
