import {
  correctAddress,
  createWorkspace,
  deleteAccount,
  deleteWorkspace,
  endEarlierSignIns,
  joinWorkspace,
  proveAddress,
  readAccount,
  redeemCode,
  renameWorkspace,
  requestCode,
} from '../../../domain/account/calls';
import { refuse } from '../../../domain/refusal';
import type { Feature } from '../core/feature';
import { forAnyone, forMember, forUser } from '../core/handlers';
import { readAll } from '../core/records';
import { acceptInvite } from './acceptInvite';
import { mailCode } from './codes';
import { proveOwnAddress, signInByCode } from './codeSignIn';
import { describeAccount } from './describeAccount';
import { eraseAccount } from './eraseAccount';
import { closeWorkspace, eraseClosedWorkspaces } from './eraseWorkspace';
import { farewellsIn, recordFarewells } from './farewells';
import { foundWorkspace } from './foundWorkspace';
import { replaceUnprovedAddress } from './replaceAddress';
import { requireFreshSignIn, shutOutBefore } from './signIns';

export const account: Feature = {
  calls: [
    forAnyone(requestCode, mailCode),
    forAnyone(redeemCode, signInByCode),
    forUser(proveAddress, proveOwnAddress),
    forUser(correctAddress, async (services, user, { email }) => {
      await requireFreshSignIn(services, user);
      return replaceUnprovedAddress(services, user, email);
    }),
    forUser(endEarlierSignIns, async (services, user) => {
      await requireFreshSignIn(services, user);
      await shutOutBefore(services, user.uid, user.auth_time);
    }),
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
      const members = await readAll(data.members.where('active', '==', true));
      const colleagueIds = members.map(({ id }) => id).filter(id => id !== user.uid);
      await recordFarewells(services, data, colleagueIds, 'deleted');
      await farewellsIn(services.db).doc(user.uid).delete();
      await closeWorkspace(services, data);
    }),
  ],
  jobs: { eraseClosedWorkspaces: { everyMinutes: 60, run: eraseClosedWorkspaces } },
};
