import type { InboundAddress } from '../../../domain/portals/address';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';

/** In format 1 a workspace had one key. This was its id and its token's purpose, and still is. */
export const FIRST_KEY = 'inbound';

export const NEVER_USED = { lastLeadAt: null, lastRefusal: null, lastRefusalAt: null };

export function addressesIn(data: WorkspaceData) {
  return recordsIn<InboundAddress>(data.workspace, 'inboundAddresses');
}

export function purposeOf(addressId: string): string {
  return addressId === FIRST_KEY ? FIRST_KEY : `${FIRST_KEY}:${addressId}`;
}

/** Undefined for a token that was made for something else, such as the web form. */
export function addressIdOf(purpose: string): string | undefined {
  const [use, addressId = FIRST_KEY] = purpose.split(':');
  return use === FIRST_KEY ? addressId : undefined;
}
