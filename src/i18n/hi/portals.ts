import type { portals as english } from '../en/portals';
import type { Translation } from '../Translation';

export const portals: Translation<typeof english> = {};
