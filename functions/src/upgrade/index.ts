import type { Feature } from '../core/feature';
import { upgradeStoredLeads } from './upgradeStoredLeads';

export const upgrade: Feature = {
  jobs: { upgradeStoredLeads: { everyMinutes: 1, run: upgradeStoredLeads } },
};
