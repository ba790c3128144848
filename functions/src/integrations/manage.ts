import { refuseIntegration, type IntegrationsOverview } from '../../../domain/integrations/calls';
import { isPolled, OAUTH_SERVICES, SERVICE_NAMES } from '../../../domain/integrations/connection';
import { refuse } from '../../../domain/refusal';
import type { Caller } from '../core/handlers';
import { inTransaction } from '../core/inTransaction';
import { readAll, readOne } from '../core/records';
import type { Services } from '../services';
import { mayManage } from './access';
import { connectionsIn, deleteConnection, readConnected } from './connections';
import { mailSwitchOf } from './mailboxes/mailSwitch';
import { PROVIDERS } from './oauth/providers';
import { poll } from './polling';
import { hookOf } from './whatsapp/setup';

type Input = { connectionId: string };

export async function describeIntegrations(
  services: Services,
  { data, member }: Caller,
): Promise<IntegrationsOverview> {
  const isAdmin = member.role === 'admin';
  const shared = connectionsIn(data).where('service', 'in', ['whatsapp', 'leadAds']);
  const [own, workspaces, mailSwitch] = await Promise.all([
    readAll(connectionsIn(data).where('memberId', '==', member.id)),
    isAdmin ? readAll(shared) : [],
    readOne(mailSwitchOf(data)),
  ]);
  return {
    available: OAUTH_SERVICES.filter(service => services.outside.apps[PROVIDERS[service].vendor]),
    isMailSyncOn: mailSwitch?.isOn ?? false,
    connections: [...own, ...workspaces],
    whatsAppHook: isAdmin ? hookOf(services, data.id) : null,
  };
}

export function removeConnection(_: Services, { data, member }: Caller, { connectionId }: Input) {
  return inTransaction(data, async transaction => {
    const connection = (await transaction.get(connectionsIn(data).doc(connectionId))).data();
    // The collection also holds documents that are no connection.
    if (!connection || !(connection.service in SERVICE_NAMES)) return;
    if (!mayManage(member, connection)) throw refuse('notAllowed');
    deleteConnection(transaction, data, connectionId);
  });
}

export async function pollNow(services: Services, { data, member }: Caller, input: Input) {
  const connected = await readConnected(data, input.connectionId);
  if (!connected || !isPolled(connected.connection.service)) {
    throw refuseIntegration('notConnected');
  }
  if (!mayManage(member, connected.connection)) throw refuse('notAllowed');
  await poll(services, connected);
}
