import type { Feature } from '../core/feature';

export const integrations: Feature = {};
