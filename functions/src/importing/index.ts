import type { Feature } from '../core/feature';

export const importing: Feature = {};
