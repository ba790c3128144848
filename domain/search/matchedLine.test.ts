import { BLANK_FIELDS } from '../leadFields/schema';
import { matchedLine } from './matchedLine';

const policy = { id: 'policy', type: 'text' };
const lead = {
  ...BLANK_FIELDS,
  id: 'a',
  name: 'Kiran Rao',
  secondPhone: '+919988776655',
  company: 'Plan B Foods',
  custom: { policy: 'LIC-88231' },
};
const notes = ['Met at the branch\nHis daughter is four, so he asked about a child plan for her'];
const lineFor = typed =>
  matchedLine(lead, typed, { customFields: [policy], notes: new Map([['a', notes]]) });

test('a match in the name needs no line', () => {
  expect(lineFor('kiran')).toBeNull();
});

test('the line explains the words that the name does not', () => {
  expect(lineFor('kiran foods')).toEqual({ source: 'company', text: 'Plan B Foods' });
});

test('a phone is the line for its digits', () => {
  expect(lineFor('099887')).toEqual({ source: 'secondPhone', text: '+919988776655' });
});

test('a custom value comes with its field', () => {
  expect(lineFor('88231')).toEqual({ source: policy, text: 'LIC-88231' });
});

test('the line with the most words is shown, from just before its match', () => {
  expect(lineFor('child plan')).toEqual({ source: 'note', text: '…about a child plan for her' });
});
