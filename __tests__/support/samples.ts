import { BLANK_FIELDS } from '../../domain/leadFields/schema';
import { isInbound } from '../../domain/leads/followUp';
import { newLead } from '../../domain/leads/lifecycle';
import { STARTING_STAGES } from '../../domain/model/workspace';

export const stage = id => STARTING_STAGES.find(each => each.id === id);

/** A lead for a test that needs no server. */
export function aLead(values = {}) {
  const fields = { ...BLANK_FIELDS, name: 'Kiran Rao' };
  const lead = newLead({
    id: 'lead',
    fields,
    ownerId: 'priya',
    stage: stage(values.stageId) ?? stage('contact'),
    origin: 'hand',
    at: 1,
  });
  return withValues(lead, values);
}

/** The lead with these values, and with those that follow from them. */
export function withValues(lead, values) {
  const given = { ...lead, ...values };
  return {
    ...given,
    statusBeforeLost: null,
    wonById: given.wonAt === null ? null : given.ownerId,
    enquiredAt: isInbound(given) && given.status !== 'lost' ? given.createdAt : null,
    ...values,
  };
}

/** A time in India, such as `at('2027-01-07 23:50')`. */
export const at = text => Date.parse(`${text.replace(' ', 'T')}+05:30`);
