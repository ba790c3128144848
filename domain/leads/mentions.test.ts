import { aLead } from '../../__tests__/support/samples';
import { mentionableOn, mentionedIn, suggestedMentions, withMention } from './mentions';

const member = (id, displayName, values) => ({
  id,
  displayName,
  role: 'agent',
  teamIds: [],
  active: true,
  ...values,
});
const asha = member('asha', 'Asha Deshpande', { role: 'admin' });
const manoj = member('manoj', 'Manoj Verma', { role: 'manager', teamIds: ['priya'] });
const priya = member('priya', 'Priya Nair');

test('only active colleagues who may see the lead can be mentioned', () => {
  const others = [
    member('rohan', 'Rohan Shetty'),
    member('sunil', 'Sunil Patil', { role: 'manager', teamIds: ['rohan'] }),
    member('gone', 'Former Admin', { role: 'admin', active: false }),
  ];

  expect(mentionableOn(aLead(), priya, [asha, manoj, priya, ...others])).toEqual([asha, manoj]);
});

test.each([
  ['Ask @', [asha, manoj]],
  ['Ask @ver', [manoj]],
  ['Ask @Manoj Verma ', []],
  ['Write to kiran@', []],
])('after “%s”, the suggestions fit what is typed', (text, suggested) => {
  expect(suggestedMentions(text, [asha, manoj])).toEqual(suggested);
});

test('a suggestion completes the half-typed name', () => {
  expect(withMention('Ask @ver', manoj)).toBe('Ask @Manoj Verma ');
});

test('each person named is mentioned once', () => {
  const text = '@Manoj Verma, see this.\n@Asha Deshpande @manoj verma';

  expect(mentionedIn(text, [asha, manoj, priya])).toEqual(['manoj', 'asha']);
});

test.each([
  ['@Priya Nair', ['priya']],
  ['@Priyanka', []],
  ['sales@Priya.example', []],
])('“%s” does not mention someone called just Priya', (text, ids) => {
  expect(mentionedIn(text, [member('short', 'Priya'), priya])).toEqual(ids);
});
