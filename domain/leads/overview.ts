import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import type { Stage } from '../model/workspace';
import { countWhile } from './countWhile';
import { isAwaitingContact, isOverdue } from './followUp';
import { remembering, rememberingList, type Changes } from './remembering';
import { inFollowUpOrder, latestEnquiryFirst } from './sort';

export interface Overview {
  totalLeads: number;
  /** The value of the deals in open stages. */
  pipelineValue: number;
  /** Due at any time today, soonest first. Those whose time has passed are in `overdue` too. */
  today: readonly Lead[];
  /** The longest overdue first. */
  overdue: readonly Lead[];
  /** The latest first, since a fresh enquiry is the likeliest to pick up. */
  awaitingContact: readonly Lead[];
}

const awaitingContactIn = rememberingList(leads =>
  latestEnquiryFirst(leads.filter(isAwaitingContact)),
);
const paiseByStageIn = remembering(
  arriving => sumsAfter(new Map(), { leaving: [], arriving }),
  sumsAfter,
);

/** Home's totals and its agenda. */
export function overviewOf(
  leads: readonly Lead[],
  stages: readonly Stage[],
  now: number,
): Overview {
  const due = inFollowUpOrder(leads);
  const countDueBy = (time: number) => countWhile(due, lead => isOverdue(lead, time));
  const lastNight = dayjs(now).startOf('day').valueOf() - 1;
  const tonight = dayjs(now).endOf('day').valueOf();
  return {
    totalLeads: leads.length,
    pipelineValue: pipelineValueOf(leads, stages),
    today: due.slice(countDueBy(lastNight), countDueBy(tonight)),
    overdue: due.slice(0, countDueBy(now)),
    awaitingContact: awaitingContactIn(leads),
  };
}

/** As on the board, a stage that the phone does not know counts as open. */
function pipelineValueOf(leads: readonly Lead[], stages: readonly Stage[]): number {
  const closedIds = stages.filter(stage => stage.kind !== 'open').map(stage => stage.id);
  const open = [...paiseByStageIn(leads)].filter(([stageId]) => !closedIds.includes(stageId));
  return open.reduce((sum, [, paise]) => sum + paise, 0) / 100;
}

/** The sums are in whole paise, so that adding and taking away leaves no remainder. */
function sumsAfter(before: ReadonlyMap<string, number>, { leaving, arriving }: Changes) {
  const sums = new Map(before);
  function add({ stageId, dealValue }: Lead, sign: 1 | -1) {
    if (dealValue) sums.set(stageId, (sums.get(stageId) ?? 0) + sign * Math.round(dealValue * 100));
  }
  leaving.forEach(lead => add(lead, -1));
  arriving.forEach(lead => add(lead, 1));
  return sums;
}
