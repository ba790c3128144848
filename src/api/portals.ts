import { orderBy, query } from 'firebase/firestore';
import type { InboundAddress } from '../../domain/portals/address';
import { upgradeAddresses } from '../../domain/portals/calls';
import { callServer } from './callServer';
import { recordsIn, watchAll, type Backend, type Watch } from './records';

export function watchAddresses(backend: Backend): Watch<InboundAddress[]> {
  const addresses = recordsIn<InboundAddress>(backend, 'inboundAddresses');
  return observer => {
    callServer(backend, upgradeAddresses, {}).catch(observer.error);
    return watchAll(query(addresses, orderBy('createdAt')))(observer);
  };
}
