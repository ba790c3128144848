import { withSavedFilter } from './savedFilters';

const named = (name, filter = {}) => ({ name, filter, sort: 'updated' });

test('saving under a name that is taken, in any case, replaces that filter in its place', () => {
  const newer = named('pune', { cities: ['Pune'] });

  expect(withSavedFilter([named('Pune'), named('Hot')], newer)).toEqual([newer, named('Hot')]);
});
