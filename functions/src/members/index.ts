import type { Feature } from '../core/feature';

export const members: Feature = {};
