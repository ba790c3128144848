import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LeadFilter } from '../../domain/leads/filter';
import type { AccountRoutes } from '../screens/account/routes';
import type { AuthRoutes } from '../screens/auth/routes';
import type { ExportingRoutes } from '../screens/exporting/routes';
import type { ImportingRoutes } from '../screens/importing/routes';
import type { IntegrationsRoutes } from '../screens/integrations/routes';
import type { LeadDetailRoutes } from '../screens/leadDetail/routes';
import type { LeadFormRoutes } from '../screens/leadForm/routes';
import type { MembersRoutes } from '../screens/members/routes';
import type { NotificationsRoutes } from '../screens/notifications/routes';
import type { OnboardingRoutes } from '../screens/onboarding/routes';
import type { PeopleRoutes } from '../screens/people/routes';
import type { PortalsRoutes } from '../screens/portals/routes';
import type { QuickMessagesRoutes } from '../screens/quickMessages/routes';
import type { ReportsRoutes } from '../screens/reports/routes';
import type { SequencesRoutes } from '../screens/sequences/routes';
import type { SetupRoutes } from '../screens/setup/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { TasksRoutes } from '../screens/tasks/routes';
import type { TeamRoutes } from '../screens/team/routes';
import type { TriggersRoutes } from '../screens/triggers/routes';
import type { WebFormRoutes } from '../screens/webForm/routes';
import type { WebhooksRoutes } from '../screens/webhooks/routes';
import type { WorkThroughRoutes } from '../screens/workThrough/routes';

export type TabRoutes = {
  Home: undefined;
  /** A filter replaces the list's own, and clears its search. */
  Leads: { filter: LeadFilter } | undefined;
  Pipeline: undefined;
  Tasks: undefined;
  Settings: undefined;
};

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AuthRoutes &
  ExportingRoutes &
  ImportingRoutes &
  IntegrationsRoutes &
  LeadDetailRoutes &
  LeadFormRoutes &
  MembersRoutes &
  NotificationsRoutes &
  OnboardingRoutes &
  PeopleRoutes &
  PortalsRoutes &
  QuickMessagesRoutes &
  ReportsRoutes &
  SequencesRoutes &
  SetupRoutes &
  SyncRoutes &
  TasksRoutes &
  TeamRoutes &
  TriggersRoutes &
  WebFormRoutes &
  WebhooksRoutes &
  WorkThroughRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
