import { refuseIntegration } from '../../../domain/integrations/calls';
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
import { ServiceFailure } from './ServiceFailure';
import { changeSecret, changeStatus, withStatus } from './status';

export function syncMailboxes(services: Services, now: number): Promise<void> {
  return pollAll(services, MAIL_SERVICES, now);
}

export function catchUpLeadAds(services: Services, now: number): Promise<void> {
  return pollAll(services, ['leadAds'], now);
}

/**
 * The longest untried go first, so those that a cut-off run did not reach lead the next. One
 * that needs attention is still tried, since most causes are mended at the service, not here.
 */
function pollAll(services: Services, polled: readonly Service[], now: number) {
  const due = connectionsEverywhere(services)
    .where('service', 'in', polled)
    .where('lastTryAt', '<', new Date(now))
    .orderBy('lastTryAt');

  return forEachDue(due, async (found, data) => {
    if (found.data().problem === 'revoked') return;
    const connected = await readConnected(data, found.id);
    if (!connected || mustWait(services, connected)) return;
    await changeStatus(connected, { lastTryAt: now });
    await poll(services, connected);
  });
}

export async function poll(services: Services, connected: Connected): Promise<void> {
  if (mustWait(services, connected)) throw refuseIntegration('rateLimited');
  const { service } = connected.connection;
  try {
    await withStatus(services, connected, () =>
      isMailService(service)
        ? syncMailbox(services, connected, service)
        : catchUpPage(services, connected),
    );
  } catch (error) {
    if (error instanceof ServiceFailure && error.wait) {
      await changeSecret(connected, { retryAt: services.clock() + error.wait });
    }
    throw error;
  }
}

function mustWait({ clock }: Services, { secret }: Connected): boolean {
  return clock() < (secret.retryAt ?? 0);
}
