import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import type { Stage } from '../model/workspace';
import { isAwaitingContact, openFollowUpAt } from './followUp';
import { latestEnquiryFirst, soonestDueFirst } from './sort';

export interface Overview {
  totalLeads: number;
  /** The value of the deals in open stages. */
  pipelineValue: number;
  /** Due at any time today, soonest first. Those whose time has passed are in `overdue` too. */
  today: Lead[];
  overdue: Lead[];
  /** The latest first, since a fresh enquiry is the likeliest to pick up. */
  awaitingContact: Lead[];
}

/** Home's totals and its agenda, in one pass over the leads. */
export function overviewOf(
  leads: readonly Lead[],
  stages: readonly Stage[],
  now: number,
): Overview {
  const morning = dayjs(now).startOf('day').valueOf();
  const tonight = dayjs(now).endOf('day').valueOf();
  const kinds = new Map(stages.map(stage => [stage.id, stage.kind]));
  const overview: Overview = {
    totalLeads: leads.length,
    pipelineValue: 0,
    today: [],
    overdue: [],
    awaitingContact: [],
  };

  leads.forEach(lead => {
    // As on the board, a stage that the phone does not know counts as open.
    if ((kinds.get(lead.stageId) ?? 'open') === 'open')
      overview.pipelineValue += lead.dealValue ?? 0;

    if (lead.enquiredAt !== null && isAwaitingContact(lead)) overview.awaitingContact.push(lead);

    const dueAt = lead.nextFollowUpAt === null ? null : openFollowUpAt(lead);
    if (dueAt === null) return;
    if (dueAt <= now) overview.overdue.push(lead);
    if (dueAt >= morning && dueAt <= tonight) overview.today.push(lead);
  });
  return {
    ...overview,
    today: soonestDueFirst(overview.today),
    overdue: soonestDueFirst(overview.overdue),
    awaitingContact: latestEnquiryFirst(overview.awaitingContact),
  };
}
