import type { Feature } from '../core/feature';

export const setup: Feature = {};
