import {
  createAddress,
  deleteAddress,
  editAddress,
  upgradeAddresses,
  replaceKey,
} from '../../../domain/portals/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { addAddress, changeAddress, removeAddress, renewKey } from './addresses';
import { adoptFirstKey } from './adoptFirstKey';
import { serveInbound } from './serveInbound';

export const portals: Feature = {
  calls: [
    forMember(upgradeAddresses, ['admin'], async (_, { data }) => {
      await adoptFirstKey(data);
    }),
    forMember(createAddress, ['admin'], addAddress),
    forMember(editAddress, ['admin'], changeAddress),
    forMember(replaceKey, ['admin'], renewKey),
    forMember(deleteAddress, ['admin'], removeAddress),
  ],
  routes: { inbound: serveInbound },
};
