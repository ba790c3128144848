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
