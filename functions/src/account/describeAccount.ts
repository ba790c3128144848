import type { Account } from '../../../domain/account/calls';
import { refuseAuth } from '../../../domain/account/credentials';
import type { SignedInUser } from '../core/handlers';
import { readOne } from '../core/records';
import { invitationsTo } from '../members/invites';
import type { Services } from '../services';
import { farewellsIn } from './farewells';
import { findProofOfSignIn } from './proofs';

export async function describeAccount(services: Services, user: SignedInUser): Promise<Account> {
  const { uid, email } = user;
  const [record] = (await services.auth.getUsers([{ uid }])).users;
  // A token outlives an account that was deleted from another phone.
  if (!record || !email) throw refuseAuth('staleSignIn');

  const [proof, invitations, farewell] = await Promise.all([
    findProofOfSignIn(services, user),
    invitationsTo(services, { uid, email }),
    readOne(farewellsIn(services.db).doc(uid)),
  ]);
  return {
    email,
    hasPassword: record.providerData.some(provider => provider.providerId === 'password'),
    isProved: proof !== undefined,
    isInvited: invitations.length > 0,
    invitations: proof ? invitations : [],
    farewell: farewell ? { workspaceName: farewell.workspaceName, cause: farewell.cause } : null,
  };
}
