import { newLead } from '../../domain/leads/lifecycle';
import { BLANK_FIELDS } from '../../domain/model/lead';
import { STARTING_STAGES } from '../../domain/model/workspace';

export const stage = id => STARTING_STAGES.find(each => each.id === id);

/** A lead for a test that needs no server. */
export function aLead(values = {}) {
  const fields = { ...BLANK_FIELDS, name: 'Kiran Rao' };
  return {
    ...newLead({
      id: 'lead',
      fields,
      ownerId: 'priya',
      stage: stage(values.stageId) ?? stage('contact'),
      origin: 'hand',
      at: 1,
    }),
    ...values,
  };
}

/** A time in India, such as `at('2027-01-07 23:50')`. */
export const at = text => Date.parse(`${text.replace(' ', 'T')}+05:30`);
