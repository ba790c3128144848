import type { ScreensOf } from '../../navigation/ScreensOf';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DeleteWorkspaceScreen } from './DeleteWorkspaceScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { ProveAddressScreen } from './ProveAddressScreen';
import type { Identity } from './useIdentityCheck';

export type AccountRoutes = {
  Account: undefined;
  Profile: undefined;
  ProveAddress: undefined;
  Password: Identity;
  DeleteAccount: Identity;
  DeleteWorkspace: Identity;
};

export const accountScreens: ScreensOf<AccountRoutes> = {
  Account: AccountScreen,
  Profile: ProfileScreen,
  ProveAddress: ProveAddressScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  DeleteWorkspace: DeleteWorkspaceScreen,
};
