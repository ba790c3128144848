import { readLeaderboard } from '../../../domain/reports/calls';
import { LEADERBOARD_ROLES } from '../../../domain/reports/leaderboard';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { rankMembers } from './leaderboard';

export const reports: Feature = {
  calls: [forMember(readLeaderboard, LEADERBOARD_ROLES, rankMembers)],
};
