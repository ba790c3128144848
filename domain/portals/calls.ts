import { z } from 'zod';
import { callsOf } from '../call';
import { LEAD_LIMITS } from '../leadFields/schema';
import { tidyText } from '../readers/text';
import { refusalsOf } from '../refusal';
import { idSchema } from '../schemas';
import { PORTAL_KINDS } from './address';

export type PortalRefusal = 'addressGone' | 'tooManyAddresses';
export const refusePortal = refusalsOf<PortalRefusal>('portals');

const call = callsOf('portals');

const lineSchema = z.string().overwrite(tidyText).min(1).max(LEAD_LIMITS.source);
const oneAddress = z.object({ id: idSchema });

export const addressSettingsSchema = oneAddress.extend({
  kind: z.enum(PORTAL_KINDS),
  name: lineSchema,
  source: lineSchema,
});
export type AddressSettings = z.infer<typeof addressSettingsSchema>;

/** The one time that a key can be read. */
export interface IssuedKey {
  url: string;
  key: string;
}

/** Lists a key of format 1 among the addresses, if the workspace has one. */
export const upgradeAddresses = call('upgradeAddresses', z.object({})).returning();

/** Sent again after a lost reply, it gives the same address a new key. */
export const createAddress = call('createAddress', addressSettingsSchema).returning<IssuedKey>();

export const editAddress = call('editAddress', addressSettingsSchema).returning();

/** The last key stops working. */
export const replaceKey = call('replaceKey', oneAddress).returning<IssuedKey>();

export const deleteAddress = call('deleteAddress', oneAddress).returning();
