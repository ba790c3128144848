import { exportRows } from './columns';
import { historyColumns } from './historyColumns';

test('a history too long for one of Excel’s cells goes on in further columns', () => {
  const history = Array(4000).fill('2027-01-05 14:30 · Call').join('\n');

  const [cells] = exportRows([{ id: 'a' }], historyColumns('History', new Map([['a', history]])));

  expect(cells.join('\n')).toBe(history);
  expect(Math.max(...cells.map(cell => cell.length))).toBeLessThan(32_767);
});
