import type { Feature } from '../core/feature';

export const quickMessages: Feature = {};
