import dayjs from 'dayjs';
import { oversees } from '../access';
import { isClosed } from '../leads/standing';
import type { Lead } from '../model/lead';
import type { Member, Target } from '../model/member';
import { winnerIdsFor, type Win } from '../reports/credit';
import { isWithin, presetRange } from '../reports/range';

type Amounts = Record<Target['measure'], number>;

export interface MonthFigures {
  won: Amounts;
  /** The open deals that are expected to close in the month. */
  expected: Amounts;
}

export interface Progress {
  measure: Target['measure'];
  won: number;
  expected: number;
  /** Null where none is set. */
  target: number | null;
}

/** Only an Admin sets their own. */
export function maySetTargetOf(member: Member, otherId: string): boolean {
  return member.role === 'admin' || (otherId !== member.id && oversees(member, otherId));
}

/** The deals won in the month of `now`, and the open ones that are expected to close in it. */
export function leadsOfMonth(leads: readonly Lead[], now: number): Lead[] {
  const month = presetRange('thisMonth', now);
  const startOfItsDays = dayjs(now).format('YYYY-MM');
  return leads.filter(lead =>
    lead.wonAt === null
      ? lead.expectedCloseDate?.startsWith(startOfItsDays) && !isClosed(lead)
      : isWithin(month, lead.wonAt),
  );
}

/** The month of `now` by member id: what each won, and what they expect of the leads that they own. */
export function monthByMember(
  leads: readonly Lead[],
  movedWins: readonly Win[],
  now: number,
): Map<string, MonthFigures> {
  const month = presetRange('thisMonth', now);
  const figures = new Map<string, MonthFigures>();

  function add(memberId: string, part: keyof MonthFigures, value: number | null) {
    const own = figures.get(memberId) ?? {
      won: { deals: 0, value: 0 },
      expected: { deals: 0, value: 0 },
    };
    figures.set(memberId, own);
    own[part].deals++;
    own[part].value += value ?? 0;
  }

  function addWin({ wonAt, wonById, dealValue }: Win) {
    if (wonAt !== null && wonById !== null && isWithin(month, wonAt))
      add(wonById, 'won', dealValue);
  }

  movedWins.forEach(addWin);
  for (const lead of leadsOfMonth(leads, now)) {
    if (lead.wonAt === null) add(lead.ownerId, 'expected', lead.dealValue);
    else addWin(lead);
  }
  return figures;
}

/** How many deals were won by those whose wins count in the member's figures. */
export function dealsWonIn(
  month: ReadonlyMap<string, MonthFigures>,
  member: Member,
  members: readonly Member[],
): number {
  const winnerIds = winnerIdsFor(member, members) ?? [...month.keys()];
  return winnerIds.reduce((sum, id) => sum + (month.get(id)?.won.deals ?? 0), 0);
}

/** Where some have targets, only those count whose targets are in the commoner measure. */
export function progressOf(
  members: readonly Member[],
  month: ReadonlyMap<string, MonthFigures>,
): Progress {
  const aimingAt = (measure: string) => members.filter(each => each.target?.measure === measure);
  const measure = aimingAt('deals').length > aimingAt('value').length ? 'deals' : 'value';
  const hasTarget = aimingAt(measure).length > 0;
  const sum = (amountOf: (member: Member) => number | undefined) =>
    (hasTarget ? aimingAt(measure) : members).reduce(
      (total, each) => total + (amountOf(each) ?? 0),
      0,
    );

  return {
    measure,
    won: sum(({ id }) => month.get(id)?.won[measure]),
    expected: sum(({ id }) => month.get(id)?.expected[measure]),
    target: hasTarget ? sum(({ target }) => target?.amount) : null,
  };
}
