import { ranked } from './leaderboard';

const ranksOf = (...results) =>
  ranked(results.map(([name, won, wonValue]) => ({ name, won, wonValue }))).map(
    row => `${row.rank} ${row.name}`,
  );

test('more deals won rank above a higher value', () => {
  expect(ranksOf(['Asha', 1, 900], ['Priya', 2, 10])).toEqual(['1 Priya', '2 Asha']);
});

test('won value decides between equal numbers of deals', () => {
  expect(ranksOf(['Asha', 2, 10], ['Priya', 2, 20])).toEqual(['1 Priya', '2 Asha']);
});

test('members who are level share a rank', () => {
  const ranks = ranksOf(['Rohan', 1, 5], ['Sana', 0, 0], ['Priya', 1, 5]);
  expect(ranks).toEqual(['1 Priya', '1 Rohan', '3 Sana']);
});
