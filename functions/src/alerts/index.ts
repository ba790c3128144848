import { ROLES } from '../../../domain/model/member';
import { findDeletedLeadsOfTasks } from '../../../domain/tasks/calls';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { deletedLeadIdsOfOwnTasks } from './deletedLeads';
import { alertDueFollowUps } from './followUps';
import { sendNudges } from './nudges';
import { sendOverdueSummaries } from './summaries';

export const alerts: Feature = {
  calls: [
    forMember(findDeletedLeadsOfTasks, ROLES, (_, caller, { taskIds }) =>
      deletedLeadIdsOfOwnTasks(caller, taskIds),
    ),
  ],
  jobs: {
    alertDueFollowUps: { everyMinutes: 1, run: alertDueFollowUps },
    sendNudges: { everyMinutes: 1, run: sendNudges },
    sendOverdueSummaries: { everyMinutes: 1, run: sendOverdueSummaries },
  },
};
