import dayjs from 'dayjs';
import type { Lead } from '../model/lead';
import type { BoardColumn } from './board';
import { byDueTime, isAwaitingContact, openFollowUpAt } from './followUp';

/** Home's three figures. They come from the board's columns, so the two always agree. */
export function figuresOf(board: readonly BoardColumn[], now: number) {
  const month = dayjs(now).startOf('month');
  const [from, until] = [month.valueOf(), month.add(1, 'month').valueOf()];
  const figures = { totalLeads: 0, wonThisMonth: 0, pipelineValue: 0 };
  for (const { stage, leads, value } of board) {
    figures.totalLeads += leads.length;
    if (stage.kind === 'open') figures.pipelineValue += value;
    if (stage.kind === 'won') {
      figures.wonThisMonth += leads.filter(
        ({ wonAt }) => wonAt !== null && wonAt >= from && wonAt < until,
      ).length;
    }
  }
  return figures;
}

export interface Agenda {
  /** Due at any time today, soonest first. Those whose time has passed are in `overdue` too. */
  today: Lead[];
  /** In the order given. */
  overdue: Lead[];
  /** Arrived by themselves and not contacted yet, in the order given. */
  awaitingContact: Lead[];
}

export function agendaOf(leads: readonly Lead[], now: number): Agenda {
  const day = dayjs(now).startOf('day');
  const [from, until] = [day.valueOf(), day.add(1, 'day').valueOf()];
  const agenda: Agenda = { today: [], overdue: [], awaitingContact: [] };
  for (const lead of leads) {
    if (isAwaitingContact(lead)) agenda.awaitingContact.push(lead);
    const dueAt = openFollowUpAt(lead);
    if (dueAt === null) continue;
    if (dueAt <= now) agenda.overdue.push(lead);
    if (dueAt >= from && dueAt < until) agenda.today.push(lead);
  }
  agenda.today.sort(byDueTime);
  return agenda;
}
