import type { Feature } from '../core/feature';

export const legal: Feature = {};
