import type { en } from '../en';
import type { Translation } from '../Translation';
import { account } from './account';
import { auth } from './auth';
import { bulk } from './bulk';
import { common } from './common';
import { exporting } from './exporting';
import { home } from './home';
import { importing } from './importing';
import { integrations } from './integrations';
import { leadDetail } from './leadDetail';
import { leadForm } from './leadForm';
import { leads } from './leads';
import { members } from './members';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { pipeline } from './pipeline';
import { quickMessages } from './quickMessages';
import { reports } from './reports';
import { sequences } from './sequences';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { tasks } from './tasks';
import { triggers } from './triggers';
import { webForm } from './webForm';
import { webhooks } from './webhooks';
import { workThrough } from './workThrough';

export const hi: Translation<typeof en> = {
  account,
  auth,
  bulk,
  common,
  exporting,
  home,
  importing,
  integrations,
  leadDetail,
  leadForm,
  leads,
  members,
  notifications,
  onboarding,
  pipeline,
  quickMessages,
  reports,
  sequences,
  settings,
  setup,
  sync,
  tasks,
  triggers,
  webForm,
  webhooks,
  workThrough,
};
