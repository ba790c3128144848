import { aLead } from '../../__tests__/support/samples';
import { HISTORY_LIMITS, historyChooser } from './choose';

const TONIGHT = 1000;
const chosenOf = leads => historyChooser('priya', TONIGHT)(leads).map(lead => lead.id);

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

test('colleagues’ due leads have a limit of their own, beside a full share of the member’s', () => {
  const own = Array(HISTORY_LIMITS.own + 1).fill(aLead({ id: 'own' }));
  const due = aLead({ id: 'theirs', ownerId: 'rohan', nextFollowUpAt: 1 });
  const chosen = chosenOf([...Array(HISTORY_LIMITS.othersDue + 1).fill(due), ...own]);

  expect(chosen.filter(id => id === 'theirs')).toHaveLength(HISTORY_LIMITS.othersDue);
});

test('a lead that is handed to the member joins the last choice, in its place', () => {
  const won = aLead({ id: 'won', stageId: 'won', updatedAt: 2 });
  const theirs = aLead({ id: 'handed', ownerId: 'rohan', updatedAt: 1 });
  const choose = historyChooser('priya', TONIGHT);
  choose([won, theirs]);

  const handed = { ...theirs, ownerId: 'priya', updatedAt: 3 };

  expect(choose([handed, won])).toEqual([handed, won]);
});
