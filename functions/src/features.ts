import type { Feature } from './core/feature';
import { account } from './account';
import { alerts } from './alerts';
import { bulk } from './bulk';
import { history } from './history';
import { importing } from './importing';
import { integrations } from './integrations';
import { legal } from './legal';
import { mail } from './mail';
import { members } from './members';
import { people } from './people';
import { portals } from './portals';
import { quickMessages } from './quickMessages';
import { reports } from './reports';
import { sequences } from './sequences';
import { setup } from './setup';
import { sync } from './sync';
import { team } from './team';
import { triggers } from './triggers';
import { upgrade } from './upgrade';
import { webForm } from './webForm';
import { webhooks } from './webhooks';

export const FEATURES: Feature[] = [
  account,
  alerts,
  bulk,
  history,
  importing,
  integrations,
  legal,
  mail,
  members,
  people,
  portals,
  quickMessages,
  reports,
  sequences,
  setup,
  sync,
  team,
  triggers,
  upgrade,
  webForm,
  webhooks,
];
