import {
  createWorkspace,
  deleteAccount,
  deleteWorkspace,
  joinWorkspace,
  proveAddress,
  readAccount,
  redeemCode,
  renameWorkspace,
  requestCode,
} from '../../../domain/account/calls';
import { refuseAuth } from '../../../domain/account/credentials';
import { refuse } from '../../../domain/refusal';
import { MINUTE, SECOND } from '../../../domain/time';
import type { Feature } from '../core/feature';
import { forAnyone, forMember, forUser, type SignedInUser } from '../core/handlers';
import type { Services } from '../services';
import { acceptInvite } from './acceptInvite';
import { mailCode } from './codes';
import { proveOwnAddress, signInByCode } from './codeSignIn';
import { describeAccount } from './describeAccount';
import { eraseAccount } from './eraseAccount';
import { closeWorkspace, eraseClosedWorkspaces } from './eraseWorkspace';
import { foundWorkspace } from './foundWorkspace';
import { findProof } from './proofs';

const FRESH_FOR = 5 * MINUTE;

export const account: Feature = {
  calls: [
    forAnyone(requestCode, mailCode),
    forAnyone(redeemCode, signInByCode),
    forUser(proveAddress, proveOwnAddress),
    forUser(readAccount, describeAccount),
    forUser(createWorkspace, foundWorkspace),
    forUser(joinWorkspace, acceptInvite),
    forUser(deleteAccount, async (services, user) => {
      await requireFreshSignIn(services, user);
      await eraseAccount(services, user);
    }),
    forMember(renameWorkspace, ['admin'], async (_, { data }, { name }) => {
      await data.workspace.update({ name });
    }),
    forMember(deleteWorkspace, ['admin'], async (services, { user, data }, { workspaceId }) => {
      if (workspaceId !== data.id) throw refuse('notMember');
      await requireFreshSignIn(services, user);
      await closeWorkspace(services, data);
    }),
  ],
  jobs: { eraseClosedWorkspaces: { everyMinutes: 60, run: eraseClosedWorkspaces } },
};

/** A phone that was left unlocked must not be enough to delete anything for good. */
async function requireFreshSignIn(services: Services, user: SignedInUser) {
  const proof = await findProof(services, user);
  const oldestAllowed = Math.max((services.clock() - FRESH_FOR) / SECOND, proof?.minAuthTime ?? 0);
  if (user.auth_time < oldestAllowed) throw refuseAuth('staleSignIn');
}
