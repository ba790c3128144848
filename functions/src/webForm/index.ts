import type { Feature } from '../core/feature';

export const webForm: Feature = {};
