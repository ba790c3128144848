import { aLead } from '../../__tests__/support/samples';
import { lookAlike } from './lookAlike';

const meera = aLead({ id: 'meera', tags: ['NRI'] });
const dev = aLead({ id: 'dev' });

test('a list looks the same once the server has echoed one of its leads', () => {
  expect(lookAlike([meera, dev], [{ ...meera, tags: ['NRI'], updatedAt: 9 }, dev])).toBe(true);
});

test.each([
  ['a value has changed', [{ ...meera, status: 'hot' }, dev]],
  ['a tag has changed', [{ ...meera, tags: ['Investor'] }, dev]],
  ['its order has changed', [dev, meera]],
  ['a lead has gone', [meera]],
])('a list looks different when %s', (_, after) => {
  expect(lookAlike([meera, dev], after)).toBe(false);
});
