import type { Role } from '../model/member';

export const LEADERBOARD_ROLES: readonly Role[] = ['admin', 'manager'];

export interface MemberResult {
  memberId: string;
  name: string;
  won: number;
  wonValue: number;
  activities: number;
}

export interface LeaderboardRow extends MemberResult {
  rank: number;
}

/** By deals won, then by their value. Members who are level share a rank, and are listed by name. */
export function ranked(results: readonly MemberResult[]): LeaderboardRow[] {
  const sorted = [...results].sort((a, b) => byWins(a, b) || a.name.localeCompare(b.name));
  return sorted.map(result => ({
    ...result,
    rank: sorted.findIndex(other => byWins(other, result) === 0) + 1,
  }));
}

function byWins(a: MemberResult, b: MemberResult): number {
  return b.won - a.won || b.wonValue - a.wonValue;
}
