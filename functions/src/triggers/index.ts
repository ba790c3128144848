import type { Feature } from '../core/feature';

export const triggers: Feature = {};
