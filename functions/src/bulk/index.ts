import { changeLeads } from '../../../domain/bulk/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { alertAbandonedReassignments } from './owedAlerts';
import { receivePart } from './receivePart';

export const bulk: Feature = {
  calls: [forMember(changeLeads, ROLES, receivePart)],
  jobs: { alertAbandonedReassignments: { everyMinutes: 5, run: alertAbandonedReassignments } },
};
