import type { Feature } from '../core/feature';

export const history: Feature = {};
