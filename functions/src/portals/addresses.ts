import type { Transaction } from 'firebase-admin/firestore';
import { MOST_ADDRESSES, type InboundAddress } from '../../../domain/portals/address';
import { refusePortal, type AddressSettings, type IssuedKey } from '../../../domain/portals/calls';
import { sameText } from '../../../domain/readers/text';
import type { Caller } from '../core/handlers';
import { hasRoomFor } from '../core/hasRoomFor';
import { inTransaction } from '../core/inTransaction';
import { readOne } from '../core/records';
import { findToken, issueToken, revokeToken } from '../core/tokens';
import { readWorkspace, type WorkspaceData } from '../core/workspaceData';
import { listSources } from '../importing/newSources';
import type { Services } from '../services';
import { adoptFirstKey } from './adoptFirstKey';
import { addressesIn, addressIdOf, FIRST_KEY, NEVER_USED, purposeOf } from './records';

export async function addAddress(services: Services, { data }: Caller, settings: AddressSettings) {
  if (!(await hasRoomFor(addressesIn(data), settings.id, MOST_ADDRESSES)))
    throw refusePortal('tooManyAddresses', { max: MOST_ADDRESSES });
  const source = await listedSource(data, settings.source);
  const address = { ...settings, ...NEVER_USED, source, createdAt: services.clock() };
  return inTransaction(data, transaction => saveWithNewKey(services, transaction, data, address));
}

export async function changeAddress(_: Services, { data }: Caller, settings: AddressSettings) {
  const source = await listedSource(data, settings.source);
  await inTransaction(data, async transaction => {
    const address = await readLive(transaction, data, settings.id);
    transaction.set(addressesIn(data).doc(address.id), { ...address, ...settings, source });
  });
}

export function renewKey(services: Services, { data }: Caller, { id }: { id: string }) {
  return inTransaction(data, async transaction =>
    saveWithNewKey(services, transaction, data, await readLive(transaction, data, id)),
  );
}

export function removeAddress(_: Services, { data }: Caller, { id }: { id: string }) {
  return inTransaction(data, async transaction => {
    await revokeToken(transaction, data, purposeOf(id));
    transaction.delete(addressesIn(data).doc(id));
  });
}

/** Undefined if the key is unknown, replaced or deleted. */
export async function findByKey({ db }: Services, key: string) {
  const token = await findToken(db, key);
  const id = token && addressIdOf(token.purpose);
  if (!token || !id) return undefined;
  const { data } = token;
  const address =
    (await readOne(addressesIn(data).doc(id))) ??
    (id === FIRST_KEY ? await adoptFirstKey(data) : undefined);
  return address && { data, address };
}

async function readLive(transaction: Transaction, data: WorkspaceData, id: string) {
  const address = (await transaction.get(addressesIn(data).doc(id))).data();
  if (!address) throw refusePortal('addressGone');
  return address;
}

async function saveWithNewKey(
  { settings }: Services,
  transaction: Transaction,
  data: WorkspaceData,
  address: Omit<InboundAddress, 'keyEnd'>,
): Promise<IssuedKey> {
  const key = await issueToken(transaction, data, purposeOf(address.id));
  transaction.set(addressesIn(data).doc(address.id), { ...address, keyEnd: key.slice(-4) });
  return { url: `${settings.publicUrl}/inbound/${key}`, key };
}

/** The source as Settings spells it. A new one is added there, so that rules and filters can use it. */
async function listedSource(data: WorkspaceData, name: string): Promise<string> {
  const listed = (await readWorkspace(data)).sources.find(source => sameText(source, name));
  if (!listed) await listSources(data, [name]);
  return listed ?? name;
}
