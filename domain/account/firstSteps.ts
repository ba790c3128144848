import type { Lead } from '../model/lead';
import type { Member } from '../model/member';
import { DAY } from '../time';

const NEW_FOR = 14 * DAY;

export interface FirstStep {
  name: 'addLead' | 'import' | 'contact' | 'followUp' | 'invite';
  isDone: boolean;
}

export function isNewcomer({ joinedAt }: Member, now: number): boolean {
  return now - joinedAt < NEW_FOR;
}

export function firstStepsOf(
  me: Member,
  members: readonly Member[],
  leads: readonly Lead[],
): FirstStep[] {
  const forAnyone: FirstStep[] = [
    { name: 'addLead', isDone: leads.length > 0 },
    { name: 'contact', isDone: leads.some(lead => lead.firstContactAt !== null) },
    { name: 'followUp', isDone: leads.some(lead => lead.nextFollowUpAt !== null) },
  ];
  if (me.role !== 'admin') return forAnyone;
  return [
    ...forAnyone,
    { name: 'import', isDone: leads.some(lead => lead.origin === 'import') },
    { name: 'invite', isDone: members.length > 1 },
  ];
}
