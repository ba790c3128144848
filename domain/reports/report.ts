import { UNDATED, type Lead } from '../model/lead';
import type { Win } from './credit';
import { countContactSpeeds, type ContactSpeed } from './firstContact';
import { countSources, type SourceTally } from './sources';
import { blankTrend, type TrendMonth } from './trend';

export interface ReportScope {
  from: number;
  until: number;
  /** Any time in the trend's last month. */
  now: number;
  /** Whose leads count as created or lost. Null for everyone's. */
  ownerId: string | null;
  /** Whose wins count, whoever owns the leads now. Null for everyone's. */
  winnerIds: readonly string[] | null;
}

export interface Report {
  sources: SourceTally[];
  trend: TrendMonth[];
  /** By stage id, how many of the leads created in the range are there now. */
  stages: ReadonlyMap<string, number>;
  speeds: ContactSpeed[];
  /** Commonest first. A null reason counts the leads for which none was given. */
  lostReasons: { reason: string | null; count: number }[];
}

/** All of Reports, in one pass over the leads. */
export function reportOf(
  leads: readonly Lead[],
  movedWins: readonly Win[],
  { from, until, now, ownerId, winnerIds }: ReportScope,
): Report {
  const winners = winnerIds && new Set<string | null>(winnerIds);
  const sources = countSources();
  const { months, monthOf } = blankTrend(now);
  const speeds = countContactSpeeds();
  const stages = new Map<string, number>();
  const reasons = new Map<string | null, number>();

  function addWin(win: Win) {
    const { wonAt } = win;
    if (wonAt === null || winners?.has(win.wonById) === false) return;
    const month = monthOf(wonAt);
    if (month) month.won++;
    if (wonAt >= from && wonAt < until) sources.addWon(win);
  }

  movedWins.forEach(addWin);
  leads.forEach(lead => {
    const { createdAt, wonAt, lostAt, source, stageId } = lead;
    if (wonAt === UNDATED) return;
    if (wonAt !== null) addWin(lead);
    if (ownerId !== null && lead.ownerId !== ownerId) return;

    if (lostAt !== null && lostAt >= from && lostAt < until)
      reasons.set(lead.lostReason, (reasons.get(lead.lostReason) ?? 0) + 1);
    const month = monthOf(createdAt);
    if (month) month.created++;
    if (createdAt < from || createdAt >= until) return;
    sources.addCreated(source);
    stages.set(stageId, (stages.get(stageId) ?? 0) + 1);
    speeds.add(lead);
  });

  return {
    sources: sources.result(),
    trend: months,
    stages,
    speeds: speeds.result(),
    lostReasons: [...reasons]
      .map(([reason, count]) => ({ reason, count }))
      .sort((a, b) => b.count - a.count),
  };
}
