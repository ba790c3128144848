import { aLead, at } from '../../__tests__/support/samples';
import { waitingSince } from '../leads/followUp';
import { UNDATED } from '../model/lead';
import { dayOf } from '../occasions/occurrence';
import { barToMerging, fitterToKeep, mergeInto, planMerge } from './merge';

const NOW = at('2027-01-20 12:00');
const open = aLead();
const wonThisMonth = aLead({ stageId: 'won', wonAt: at('2027-01-10 12:00') });
const wonLastMonth = aLead({ stageId: 'won', wonAt: at('2026-12-10 12:00') });
const wonUndated = aLead({ stageId: 'won', wonAt: UNDATED });

describe('a win', () => {
  const bar = (kept, other) => barToMerging(kept, other, NOW, dayOf);

  test('can take in an open deal', () => {
    expect(bar(wonLastMonth, open)).toBeNull();
  });

  test('is not merged into an open deal', () => {
    expect(bar(open, wonThisMonth)).toBe('winWouldBeLost');
  });

  test('that has a date is not merged into one that has none', () => {
    expect(bar(wonUndated, wonThisMonth)).toBe('winWouldBeLost');
  });

  test('that was entered twice this month can be made one', () => {
    expect(bar(wonThisMonth, wonThisMonth)).toBeNull();
  });

  test('of an earlier month is never merged away', () => {
    expect(bar(wonThisMonth, wonLastMonth)).toBe('earlierWinWouldBeLost');
  });

  test('takes no value from a merge', () => {
    expect(mergeInto(wonLastMonth, aLead({ dealValue: 5_000_000 }))).toEqual({
      filled: {},
      differing: { dealValue: 5_000_000 },
    });
  });

  test.each([open, wonUndated, wonThisMonth])('of an earlier month is the one to keep', other => {
    expect(fitterToKeep(other, wonLastMonth)).toBe(wonLastMonth);
  });
});

test('a lost lead does not make the kept one Lost', () => {
  expect(mergeInto(open, aLead({ stageId: 'lost' })).filled).toEqual({});
});

test('a follow-up takes the place of one that has been met', () => {
  const met = aLead({ nextFollowUpAt: 100, lastContactAt: 200 });
  expect(mergeInto(met, aLead({ nextFollowUpAt: 900 })).filled).toEqual({ nextFollowUpAt: 900 });
});

test('a follow-up that the other lead has met is not carried over', () => {
  const { changes } = planMerge(open, aLead({ nextFollowUpAt: 100, lastContactAt: 200 }));
  expect(changes).not.toHaveProperty('nextFollowUpAt');
});

test('the kept lead’s dates span both histories', () => {
  const { changes } = planMerge(
    aLead({ createdAt: 50, firstContactAt: 60, lastContactAt: 70 }),
    aLead({ createdAt: 10, firstContactAt: 20, lastContactAt: 90 }),
  );
  expect(changes).toMatchObject({ createdAt: 10, firstContactAt: 20, lastContactAt: 90 });
});

test('a person who was waiting on the other lead goes on waiting', () => {
  const { changes } = planMerge(open, aLead({ enquiredAt: 500 }));
  expect(waitingSince({ ...open, ...changes })).toBe(500);
});

test('an address that the kept lead has no room for is offered', () => {
  const { changes } = planMerge(
    aLead({ email: 'a@example.com' }),
    aLead({ email: 'b@example.com' }),
  );
  expect(changes.offeredAddresses).toEqual(['b@example.com']);
});
