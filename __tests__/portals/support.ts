import { randomUUID } from 'node:crypto';
import { createAddress } from '../../domain/portals/calls';
import { readAll } from '../../functions/src/core/records';
import { issueToken } from '../../functions/src/core/tokens';
import { addressesIn } from '../../functions/src/portals/records';
import { callAs } from '../support/server';

export async function addAddress({ admin }, changes) {
  const settings = { id: randomUUID(), kind: 'zapier', name: 'Zap', source: 'Zapier', ...changes };
  return { id: settings.id, ...(await callAs(admin, createAddress, settings)) };
}

export const addressesOf = ({ data }) => readAll(addressesIn(data));

/** A workspace's one key, as format 1 stored it. */
export function addFirstKey({ data }) {
  return data.db.runTransaction(async transaction => {
    const key = await issueToken(transaction, data, 'inbound');
    transaction.set(data.workspace.collection('integrations').doc('inbound'), {
      service: 'inbound',
      accountName: `•••• ${key.slice(-4)}`,
      connectedAt: new Date(),
      lastSyncAt: null,
    });
    return key;
  });
}
