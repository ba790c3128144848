import type { Feature } from '../core/feature';

export const people: Feature = {};
