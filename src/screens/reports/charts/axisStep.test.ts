import { axisStep } from './axisStep';

test.each([
  [0, 1],
  [3, 1],
  [9, 3],
  [41, 15],
  [400, 100],
  [21_300, 5500],
])('a chart that reaches %d rises in four steps of %d', (highest, step) => {
  expect(axisStep(highest, 4)).toBe(step);
});
