import type { Connection } from '../integrations/connection';
import type { Enrolment } from '../sequences/enrolment';
import type { Firing } from '../triggers/firing';
import type { Webhook } from '../webhooks/webhook';
import { adding, type Upgrades } from './Upgrades';

export const AUTOMATION_UPGRADES: Upgrades = {
  enrolments: adding<Enrolment>({ isRepeat: false, begunByMoveId: null, stoppedByChangeId: null }),
  firings: adding<Firing>({ leadId: null, taskIds: [], alerts: [], deliveryIds: [] }),
  integrations: adding<Connection>({ problemCode: null, firstFailedAt: null }),
  webhooks: adding<Webhook>({ unsentExpiresAt: null }),
};
