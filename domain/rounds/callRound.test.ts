import { aLead } from '../../__tests__/support/samples';
import { callProgress, newCallRound, withDialled } from './callRound';

const START = 1000;
const [meera, dev] = [aLead({ id: 'meera' }), aLead({ id: 'dev' })];
const round = newCallRound([meera, dev], START);
const calledAt = (lead, lastContactAt) => ({ ...lead, lastContactAt });

function progress(of, leads, situation = {}) {
  const { waiting, ...counts } = callProgress(of, {
    leads,
    toCall: leads,
    inContactId: null,
    ...situation,
  });
  return { waiting: waiting.map(lead => lead.id), ...counts };
}

test('a contact since the round began ends a lead’s turn, and an earlier one does not', () => {
  const leads = [calledAt(meera, START + 1), calledAt(dev, START - 1)];

  expect(progress(round, leads)).toEqual({ waiting: ['dev'], done: 1, skipped: 0 });
});

test('a logged call keeps its turn until its sheet closes, though it has left the agenda', () => {
  const situation = { toCall: [dev], inContactId: 'meera' };

  expect(progress(withDialled(round, 'meera'), [calledAt(meera, START + 1)], situation)).toEqual({
    waiting: ['meera', 'dev'],
    done: 0,
    skipped: 0,
  });
});

test('an enquiry that arrives during a call does not take the turn from it', () => {
  const situation = { toCall: [aLead({ id: 'new' }), meera], inContactId: 'meera' };

  expect(progress(withDialled(round, 'meera'), [meera], situation).waiting).toEqual([
    'meera',
    'new',
  ]);
});

test('a lead whose retry falls due during the round gets another turn', () => {
  const leads = [calledAt(meera, START + 1), calledAt(dev, START + 2)];
  const isDueAgain = lead => lead.id === 'meera';

  expect(progress(round, leads, { isDueAgain }).waiting).toEqual(['meera']);
});

test('a skipped lead who is then called from a list counts as done, once', () => {
  const skipping = { ...round, skippedIds: ['meera', 'dev'] };

  expect(progress(skipping, [calledAt(meera, START + 1), dev])).toEqual({
    waiting: [],
    done: 1,
    skipped: 1,
  });
});
