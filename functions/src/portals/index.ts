import type { Feature } from '../core/feature';

export const portals: Feature = {};
