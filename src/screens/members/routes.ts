import type { Position } from '../../../domain/members/calls';
import type { ScreensOf } from '../../navigation/ScreensOf';
import { HandoverScreen } from './HandoverScreen';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

export type MembersRoutes = {
  Members: undefined;
  Member: { memberId: string };
  Invite: { email: string; position: Position } | undefined;
  Handover: { memberId: string };
};

export const membersScreens: ScreensOf<MembersRoutes> = {
  Members: MembersScreen,
  Member: MemberScreen,
  Invite: InviteScreen,
  Handover: HandoverScreen,
};
