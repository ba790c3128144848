import { PORTAL_NAMES, type InboundAddress } from '../../../domain/portals/address';
import { inTransaction } from '../core/inTransaction';
import type { WorkspaceData } from '../core/workspaceData';
import { connectionsIn } from '../integrations/connections';
import { addressesIn, FIRST_KEY, NEVER_USED } from './records';

/** Format 1 kept a workspace's key among its integrations. This makes an address of it, and returns that. */
export function adoptFirstKey(data: WorkspaceData): Promise<InboundAddress | undefined> {
  const reference = addressesIn(data).doc(FIRST_KEY);
  return inTransaction(data, async transaction => {
    const stored = await transaction.get(connectionsIn(data).doc(FIRST_KEY));
    const connection = stored.data();
    if (!connection) return (await transaction.get(reference)).data();

    const address: InboundAddress = {
      ...NEVER_USED,
      id: FIRST_KEY,
      kind: 'zapier',
      name: PORTAL_NAMES.zapier,
      source: 'Webhook',
      keyEnd: connection.accountName.slice(-4),
      createdAt: connection.connectedAt,
      lastLeadAt: connection.lastSyncAt,
    };
    transaction.set(reference, address).delete(stored.ref);
    return address;
  });
}
