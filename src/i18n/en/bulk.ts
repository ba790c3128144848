export const bulk = {
  selected: '{{count, number}} selected',
  stopSelecting: 'Stop selecting',
};
