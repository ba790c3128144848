import type { Feature } from '../core/feature';

export const webhooks: Feature = {};
