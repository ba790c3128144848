import formatOne from '../../__tests__/fixtures/phone-format-1.json';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { sampleLeads } from '../../dev/sample/sampleLeads';
import { STARTING_STAGES } from '../../domain/model/workspace';
import { ownersChanged } from './feeds';
import { leadsReceived } from './leads';
import { openStore } from './openStore';
import { wipeCopies } from './partsStorage';
import { selectLeads } from './selectors/leads';
import { selectQueue } from './selectors/pending';
import { selectOpenTasks, selectTimeline } from './selectors/timeline';

function storageOf(entries = {}) {
  const storage = new MemoryStorage();
  storage.values = new Map(
    Object.entries(entries).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return storage;
}

async function stateIn(storage, uid = 'priya') {
  const { store, close } = await openStore(storage, uid);
  await close();
  return store.getState();
}

test('what format 1 stored opens whole', async () => {
  const state = await stateIn(storageOf(formatOne));

  expect(selectLeads(state)).toMatchObject([{ name: 'Kiran Rao', stageId: 'demo' }]);
  expect(selectTimeline(state, 'lead').activities).toMatchObject([{ summary: 'Prefers evenings' }]);
  expect(selectOpenTasks(state)).toMatchObject([{ title: 'Send the brochure' }]);
  expect(selectQueue(state)).toMatchObject([{ op: 'moveLead' }]);
});

test.each(['account', 'feeds', 'notifications'])(
  '%s has the fields that format 1 stored, so it needs no migration',
  async slice => {
    const fresh = await stateIn(storageOf());

    expect(Object.keys(fresh[slice]).sort()).toEqual(
      Object.keys(formatOne[`user/priya/${slice}`]).sort(),
    );
  },
);

test('a newer format is refused, not written over', async () => {
  await expect(stateIn(storageOf({ ...formatOne, 'user/priya/version': 99 }))).rejects.toThrow(
    'format 99',
  );
});

test('one user’s store holds nothing of another’s', async () => {
  const state = await stateIn(storageOf(formatOne), 'rohan');

  expect([...selectLeads(state), ...selectQueue(state)]).toEqual([]);
});

test('wiping a copy keeps the unsent work', async () => {
  const storage = storageOf(formatOne);

  await wipeCopies(storage, () => true);

  expect([...storage.values.keys()].sort()).toEqual(['user/priya/queue/0', 'user/priya/version']);
});

test('one changed lead among thousands rewrites one stored value', async () => {
  const storage = storageOf();
  const { store, flush, close } = await openStore(storage, 'priya');
  const leads = sampleLeads({
    count: 2000,
    seed: 1,
    now: Date.now(),
    ownerIds: ['priya'],
    stages: STARTING_STAGES,
  });
  store.dispatch(ownersChanged(['priya']));
  store.dispatch(leadsReceived(leads));
  await flush();
  const setMany = jest.spyOn(storage, 'setMany');

  store.dispatch(leadsReceived([{ ...leads[700], revision: 2 }]));
  await close();

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
});
