import { accountScreens } from '../screens/account/routes';
import { exportingScreens } from '../screens/exporting/routes';
import { importingScreens } from '../screens/importing/routes';
import { integrationsScreens } from '../screens/integrations/routes';
import { leadDetailScreens } from '../screens/leadDetail/routes';
import { leadFormScreens } from '../screens/leadForm/routes';
import { membersScreens } from '../screens/members/routes';
import { notificationsScreens } from '../screens/notifications/routes';
import { peopleScreens } from '../screens/people/routes';
import { portalsScreens } from '../screens/portals/routes';
import { quickMessagesScreens } from '../screens/quickMessages/routes';
import { reportsScreens } from '../screens/reports/routes';
import { sequencesScreens } from '../screens/sequences/routes';
import { setupScreens } from '../screens/setup/routes';
import { syncScreens } from '../screens/sync/routes';
import { tasksScreens } from '../screens/tasks/routes';
import { teamScreens } from '../screens/team/routes';
import { triggersScreens } from '../screens/triggers/routes';
import { webFormScreens } from '../screens/webForm/routes';
import { webhooksScreens } from '../screens/webhooks/routes';
import { workThroughScreens } from '../screens/workThrough/routes';
import { Tabs } from './Tabs';

/** These stay open, with whatever is typed in them, when the role changes or the phone fills up. */
export const dailyScreens = {
  Tabs,
  ...leadDetailScreens,
  ...leadFormScreens,
  ...tasksScreens,
  ...workThroughScreens,
};

export const workspaceScreens = {
  ...dailyScreens,
  ...accountScreens,
  ...exportingScreens,
  ...importingScreens,
  ...integrationsScreens,
  ...membersScreens,
  ...notificationsScreens,
  ...peopleScreens,
  ...portalsScreens,
  ...quickMessagesScreens,
  ...reportsScreens,
  ...sequencesScreens,
  ...setupScreens,
  ...syncScreens,
  ...teamScreens,
  ...triggersScreens,
  ...webFormScreens,
  ...webhooksScreens,
};
