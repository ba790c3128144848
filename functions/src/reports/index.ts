import { ROLES } from '../../../domain/model/member';
import { listMovedWins, readLeaderboard } from '../../../domain/reports/calls';
import { LEADERBOARD_ROLES } from '../../../domain/reports/leaderboard';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { rankMembers } from './leaderboard';
import { findMovedWins } from './movedWins';

export const reports: Feature = {
  calls: [
    forMember(readLeaderboard, LEADERBOARD_ROLES, rankMembers),
    forMember(listMovedWins, ROLES, findMovedWins),
  ],
};
