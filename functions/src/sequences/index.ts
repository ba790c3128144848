import type { Feature } from '../core/feature';

export const sequences: Feature = {};
