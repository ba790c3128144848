import { account } from './account';
import { auth } from './auth';
import { bulk } from './bulk';
import { common } from './common';
import { contacting } from './contacting';
import { exporting } from './exporting';
import { firstSteps } from './firstSteps';
import { history } from './history';
import { home } from './home';
import { importing } from './importing';
import { integrations } from './integrations';
import { leadDetail } from './leadDetail';
import { leadForm } from './leadForm';
import { leads } from './leads';
import { members } from './members';
import { notifications } from './notifications';
import { occasions } from './occasions';
import { onboarding } from './onboarding';
import { people } from './people';
import { pipeline } from './pipeline';
import { pocket } from './pocket';
import { portals } from './portals';
import { quickMessages } from './quickMessages';
import { reports } from './reports';
import { routing } from './routing';
import { sequences } from './sequences';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { tasks } from './tasks';
import { team } from './team';
import { triggers } from './triggers';
import { webForm } from './webForm';
import { webhooks } from './webhooks';
import { workThrough } from './workThrough';

export const en = {
  account,
  auth,
  bulk,
  common,
  contacting,
  exporting,
  firstSteps,
  history,
  home,
  importing,
  integrations,
  leadDetail,
  leadForm,
  leads,
  members,
  notifications,
  occasions,
  onboarding,
  people,
  pipeline,
  pocket,
  portals,
  quickMessages,
  reports,
  routing,
  sequences,
  settings,
  setup,
  sync,
  tasks,
  team,
  triggers,
  webForm,
  webhooks,
  workThrough,
};
