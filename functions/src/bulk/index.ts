import type { Feature } from '../core/feature';

export const bulk: Feature = {};
