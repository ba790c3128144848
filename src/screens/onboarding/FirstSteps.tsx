import { useCallback } from 'react';
import { readAccount } from '../../../domain/account/calls';
import { colleaguesOf } from '../../../domain/members/roster';
import { callServer } from '../../api/callServer';
import { useServices } from '../../context/services';
import { useTeam } from '../../context/team';
import { useLoaded } from '../../hooks/useRemote';
import { InvitedBanner } from '../account/InvitedBanner';
import { Checklist } from './Checklist';

/** What Home says to someone who is just starting. */
export function FirstSteps() {
  const { me, members } = useTeam();
  return (
    <>
      {colleaguesOf(me, members).length === 0 && <InviteNotice />}
      <Checklist />
    </>
  );
}

/** People often make a workspace of their own before their team's invite reaches them. */
function InviteNotice() {
  const { firebase } = useServices();
  const account = useLoaded(useCallback(() => callServer(firebase, readAccount, {}), [firebase]));
  return account.data?.isInvited ? <InvitedBanner /> : null;
}
