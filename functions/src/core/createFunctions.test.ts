import deployed from '../../../firebase.json';
import { FEATURES } from '../features';
import { createFunctions } from './createFunctions';

const functions = createFunctions(FEATURES, jest.fn());

test('no two functions share a name, in any case, so none replaces another', () => {
  const groups = new Set(FEATURES.flatMap(({ calls = [] }) => calls.map(call => call.group)));
  const others = FEATURES.flatMap(({ routes = {}, jobs = {}, watchers = {} }) =>
    [routes, jobs, watchers].flatMap(Object.keys),
  );
  const names = [...groups, ...others].map(name => name.toLowerCase());

  expect(names).toEqual([...new Set(names)]);
});

test('an import has an instance’s memory to itself', () => {
  expect(functions.importing.__endpoint).toMatchObject({ availableMemoryMb: 512, concurrency: 1 });
});

test('an hourly job runs on the hour', () => {
  expect(functions.eraseDeletedLeads.__endpoint.scheduleTrigger.schedule).toBe('0 * * * *');
});

test('every function has a limit on its instances', () => {
  const unbounded = Object.keys(functions).filter(
    name => typeof functions[name].__endpoint.maxInstances !== 'number',
  );
  expect(unbounded).toEqual([]);
});

test('a deploy makes the database in the functions’ own region', () => {
  expect(functions.importing.__endpoint.region).toEqual([deployed.firestore.location]);
});
