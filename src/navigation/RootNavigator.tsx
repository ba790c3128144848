import { useEffect } from 'react';
import { useServices } from '../context/services';
import type { SessionStatus } from '../context/SessionProvider';
import { TeamContext } from '../context/team';
import { useStoreSelector } from '../hooks/useStore';
import { authScreens } from '../screens/auth/routes';
import { ContactSheets } from '../screens/contacting/ContactSheets';
import { ExactAlarmSheet } from '../screens/notifications/ExactAlarmSheet';
import { onboardingScreens } from '../screens/onboarding/routes';
import { DamageSheet } from '../screens/storage/DamageSheet';
import { LaunchScreen } from '../screens/sync/LaunchScreen';
import { syncScreens } from '../screens/sync/routes';
import { UnreadableScreen } from '../screens/storage/UnreadableScreen';
import { selectTeam } from '../store/selectors/account';
import { AlertWatcher } from '../upkeep/AlertWatcher';
import { Openings } from '../upkeep/Openings';
import { SearchWarmUp } from '../upkeep/SearchWarmUp';
import { Upkeep } from '../upkeep/Upkeep';
import { reportError } from '../utils/reportError';
import { ScreenStack } from './ScreenStack';
import { dailyScreens, workspaceScreens } from './workspaceScreens';

/** Each state has a stack of its own, so no screen outlives the access that it needs. */
export function RootNavigator({ status }: { status: SessionStatus }) {
  useNoRemindersWhen(status.name === 'signedOut');
  switch (status.name) {
    case 'opening':
      return <LaunchScreen />;
    case 'unreadable':
      return <UnreadableScreen onRetry={status.retry} onDownloadAgain={status.downloadAgain} />;
    case 'signedOut':
      return (
        <ScreenStack
          screens={authScreens}
          first="SignIn"
          firstParams={{ hasExpired: status.hasExpired }}
        />
      );
    case 'open':
      return <SignedInNavigator />;
  }
}

function SignedInNavigator() {
  const team = useStoreSelector(selectTeam);
  const isOutside = useStoreSelector(state => state.account.isOutside);
  const isOverLimit = useStoreSelector(state => state.feeds.isOverLimit);
  useNoRemindersWhen(team === null);

  if (isOutside)
    return (
      <ScreenStack
        key="outside"
        screens={{ ...onboardingScreens, ...syncScreens }}
        first="Welcome"
      />
    );
  if (!team) return <ScreenStack key="connecting" screens={syncScreens} first="Connecting" />;

  const access = `${team.me.role} ${isOverLimit}`;
  return (
    <TeamContext value={team}>
      <ScreenStack
        screens={workspaceScreens}
        first="Tabs"
        keyOf={name => (name in dailyScreens ? undefined : access)}
      >
        <Upkeep />
        <SearchWarmUp />
        <AlertWatcher />
        <Openings />
        <ExactAlarmSheet />
        <ContactSheets />
        <DamageSheet />
      </ScreenStack>
    </TeamContext>
  );
}

/** Reminders name leads, so they end with the member's access. They must outlive the app's closing. */
function useNoRemindersWhen(hasNoAccess: boolean) {
  const { reminders } = useServices();
  useEffect(() => {
    if (hasNoAccess) reminders.cancelAll().catch(reportError);
  }, [hasNoAccess, reminders]);
}
