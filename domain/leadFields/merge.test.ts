import { aLead } from '../../__tests__/support/samples';
import { sharesAddressWith } from './addresses';
import { mergeFields } from './merge';

test('two leads with no phone and no email are not duplicates', () => {
  expect(sharesAddressWith(aLead())(aLead())).toBe(false);
});

test('a merge fills blanks', () => {
  expect(mergeFields(aLead(), aLead({ city: 'Pune', score: 40 }))).toEqual({
    filled: { city: 'Pune', score: 40 },
    differing: {},
  });
});

test('a merge keeps existing values and reports the differing ones', () => {
  expect(mergeFields(aLead({ city: 'Pune' }), aLead({ city: 'Thane' }))).toEqual({
    filled: {},
    differing: { city: 'Thane' },
  });
});

test('a merge takes custom fields one by one', () => {
  const merge = mergeFields(
    aLead({ custom: { project: 'Aria' } }),
    aLead({ custom: { project: 'Vista', floor: '5' } }),
  );

  expect(merge).toEqual({
    filled: { custom: { project: 'Aria', floor: '5' } },
    differing: { custom: { project: 'Vista' } },
  });
});

test('a merge adds the tags that the lead lacks', () => {
  const merge = mergeFields(aLead({ tags: ['NRI'] }), aLead({ tags: ['nri', 'Investor'] }));
  expect(merge).toEqual({ filled: { tags: ['NRI', 'Investor'] }, differing: {} });
});

test('tags that a lead has no room for are reported', () => {
  const tags = Array.from({ length: 20 }, (_, index) => `Tag ${index}`);
  expect(mergeFields(aLead({ tags }), aLead({ tags: ['NRI'] })).differing).toEqual({
    tags: ['NRI'],
  });
});

test('another number becomes the second phone', () => {
  const merge = mergeFields(aLead({ phone: '+919876543210' }), aLead({ phone: '+919988776655' }));
  expect(merge).toEqual({ filled: { secondPhone: '+919988776655' }, differing: {} });
});
