import type { Feature } from './core/feature';
import { account } from './account';
import { alerts } from './alerts';
import { bulk } from './bulk';
import { importing } from './importing';
import { integrations } from './integrations';
import { legal } from './legal';
import { members } from './members';
import { quickMessages } from './quickMessages';
import { reports } from './reports';
import { sequences } from './sequences';
import { setup } from './setup';
import { sync } from './sync';
import { triggers } from './triggers';
import { webForm } from './webForm';
import { webhooks } from './webhooks';

export const FEATURES: Feature[] = [
  account,
  alerts,
  bulk,
  importing,
  integrations,
  legal,
  members,
  quickMessages,
  reports,
  sequences,
  setup,
  sync,
  triggers,
  webForm,
  webhooks,
];
