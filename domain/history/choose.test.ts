import { aLead } from '../../__tests__/support/samples';
import { HISTORY_LIMITS, leadsToKeepHistoryOf } from './choose';

const TONIGHT = 1000;
const chosenOf = leads => leadsToKeepHistoryOf(leads, 'priya', TONIGHT).map(lead => lead.id);

test('due and waiting leads come first, then open ones, then closed ones', () => {
  const leads = [
    aLead({ id: 'won', stageId: 'won' }),
    aLead({ id: 'later', nextFollowUpAt: TONIGHT + 1 }),
    aLead({ id: 'due', nextFollowUpAt: TONIGHT }),
    aLead({ id: 'waiting', enquiredAt: 5 }),
  ];

  expect(chosenOf(leads)).toEqual(['due', 'waiting', 'later', 'won']);
});

test('past the limit, closed leads are left out first', () => {
  const open = Array(HISTORY_LIMITS.own).fill(aLead({ id: 'open' }));

  expect(new Set(chosenOf([aLead({ id: 'won', stageId: 'won' }), ...open]))).toEqual(
    new Set(['open']),
  );
});

test('of colleagues’ leads, only those due are taken', () => {
  const leads = [
    aLead({ id: 'idle', ownerId: 'rohan' }),
    aLead({ id: 'due', ownerId: 'rohan', nextFollowUpAt: 1 }),
  ];

  expect(chosenOf(leads)).toEqual(['due']);
});
