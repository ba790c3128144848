import { aLead } from '../../__tests__/support/samples';
import { newActivity } from '../model/timeline';
import { tracesOfAdding } from './traces';

const remarkAfter = (type, summary) =>
  tracesOfAdding(aLead(), newActivity({ id: 'entry', leadId: 'lead', type, summary, at: 5 }))
    .lastRemark;

test.each(['whatsapp', 'email'])('a greeting sent by %s does not replace the last remark', type => {
  expect(remarkAfter(type, 'Happy Diwali, Ritu!')).toBeUndefined();
});

test('a long remark is never cut in the middle of an emoji', () => {
  expect(remarkAfter('note', `a${'🌸'.repeat(80)}`)).toBe(`a${'🌸'.repeat(59)}`);
});
