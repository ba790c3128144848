import type { Feature } from '../core/feature';

export const team: Feature = {};
