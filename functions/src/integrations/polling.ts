import {
  isMailService,
  MAIL_SERVICES,
  type Service,
} from '../../../domain/integrations/connection';
import { forEachDue } from '../core/forEachDue';
import type { Services } from '../services';
import { connectionsEverywhere, readConnected, type Connected } from './connections';
import { catchUpPage } from './leadAds/catchUp';
import { syncMailbox } from './mailboxes/syncMailbox';
import { changeStatus, withStatus } from './status';

export function syncMailboxes(services: Services, now: number): Promise<void> {
  return pollAll(services, MAIL_SERVICES, now);
}

export function catchUpLeadAds(services: Services, now: number): Promise<void> {
  return pollAll(services, ['leadAds'], now);
}

/** The longest untried go first, so those that a cut-off run did not reach lead the next. */
function pollAll(services: Services, polled: readonly Service[], now: number) {
  const due = connectionsEverywhere(services)
    .where('service', 'in', polled)
    .where('status', '==', 'connected')
    .where('lastTryAt', '<', new Date(now))
    .orderBy('lastTryAt');

  return forEachDue(due, async ({ id }, data) => {
    const connected = await readConnected(data, id);
    if (!connected) return;
    await changeStatus(connected, { lastTryAt: now });
    await poll(services, connected);
  });
}

export function poll(services: Services, connected: Connected): Promise<void> {
  const { service } = connected.connection;
  return withStatus(services, connected, () =>
    isMailService(service)
      ? syncMailbox(services, connected, service)
      : catchUpPage(services, connected),
  );
}
