import {
  changePosition,
  deactivateMember,
  leaveWorkspace,
  readMayInvite,
  resendInvite,
  revokeInvite,
  sendInvites,
} from '../../../domain/members/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { hasProvedAdmin } from '../mail/allowance';
import { leave, remove } from './deactivate';
import { sweepHandovers } from './handoverSweeps';
import { inviteAgain, inviteAll, invitesOf } from './invites';
import { setPosition } from './positions';

export const members: Feature = {
  calls: [
    forMember(readMayInvite, ['admin'], (services, { data }) => hasProvedAdmin(services, data)),
    forMember(sendInvites, ['admin'], inviteAll),
    forMember(resendInvite, ['admin'], inviteAgain),
    forMember(revokeInvite, ['admin'], async (_, { data }, { inviteId }) => {
      await invitesOf(data).doc(inviteId).delete();
    }),
    forMember(changePosition, ['admin'], setPosition),
    forMember(deactivateMember, ['admin'], remove),
    forMember(leaveWorkspace, ROLES, leave),
  ],
  jobs: { sweepHandovers: { everyMinutes: 5, run: sweepHandovers } },
};
