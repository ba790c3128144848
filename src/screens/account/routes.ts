import type { ScreensOf } from '../../navigation/ScreensOf';
import { AccountScreen } from './AccountScreen';
import { CorrectAddressScreen } from './CorrectAddressScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteWorkspaceScreen } from './DeleteWorkspaceScreen';
import { InvitationsScreen } from './InvitationsScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProveAddressScreen } from './ProveAddressScreen';
import type { Identity } from './useIdentityCheck';

export type AccountRoutes = {
  Account: undefined;
  Profile: undefined;
  ProveAddress: undefined;
  CorrectAddress: { email: string };
  Invitations: undefined;
  Password: Identity;
  DeleteAccount: Identity;
  DeleteWorkspace: Identity;
};

export const accountScreens: ScreensOf<AccountRoutes> = {
  Account: AccountScreen,
  Profile: ProfileScreen,
  ProveAddress: ProveAddressScreen,
  CorrectAddress: CorrectAddressScreen,
  Invitations: InvitationsScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteWorkspace: DeleteWorkspaceScreen,
};
