import { ownersChanged } from '../../src/store/feeds';
import { keptValue } from '../../src/store/kept';
import { leadsReceived } from '../../src/store/leads';
import { openStore } from '../../src/store/openStore';
import { wipeCopies, wipeUser } from '../../src/store/partsStorage';
import { selectLeads } from '../../src/store/selectors/leads';
import { selectQueue } from '../../src/store/selectors/pending';
import formatOne from '../fixtures/phone-format-1.json';
import { aLead } from '../support/samples';
import { stateIn, storageOf } from './stored';

const draft = keptValue('draft', '');
const manyLeads = (length, values) =>
  Array.from({ length }, (_, index) => aLead({ id: `lead-${index}`, ...values }));
const receiving = leads => [ownersChanged(['priya']), leadsReceived(leads)];

test('one user’s store holds nothing of another’s', async () => {
  const state = await stateIn(storageOf(formatOne), [], 'rohan');

  expect([...selectLeads(state), ...selectQueue(state)]).toEqual([]);
});

test('wiping a copy keeps only the unsent work and the “changed elsewhere” notes', async () => {
  const storage = storageOf(formatOne);
  await stateIn(storage);

  await wipeCopies(storage, () => true);

  expect([...storage.values.keys()].sort()).toEqual([
    'user/priya/conflictNotes',
    'user/priya/queue/0',
    'user/priya/version',
  ]);
});

test('one changed lead among thousands rewrites one stored value', async () => {
  const storage = storageOf();
  const leads = manyLeads(2000);
  await stateIn(storage, receiving(leads));
  const setMany = jest.spyOn(storage, 'setMany');

  await stateIn(storage, [leadsReceived([{ ...leads[700], revision: 2 }])]);

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toHaveLength(1);
});

test('the store opens before any history is read', async () => {
  const storage = storageOf(formatOne);
  const getMany = jest.spyOn(storage, 'getMany');

  const { close } = await openStore(storage, 'priya');

  expect(getMany.mock.calls.join()).not.toMatch(/timelines|history/);
  await close();
});

test('200 leads with full Hindi custom values are stored, and come back', async () => {
  const storage = storageOf();
  const values = Array.from({ length: 20 }, (_, index) => [`field-${index}`, 'क'.repeat(500)]);
  const leads = manyLeads(200, { custom: Object.fromEntries(values) });

  await stateIn(storage, receiving(leads));

  expect(selectLeads(await stateIn(storage))).toEqual(leads);
});

describe('a part that takes several rows', () => {
  const LONG = '😀'.repeat(600_000);

  test.each(['', 'x'])('keeps its emoji whole, after the prefix "%s"', async prefix => {
    const storage = storageOf();

    await stateIn(storage, [draft.set(prefix + LONG)]);
    // A phone keeps each row as UTF-8.
    storage.values.forEach((row, key) => storage.values.set(key, Buffer.from(row).toString()));

    expect(draft.select(await stateIn(storage)) === prefix + LONG).toBe(true);
  });

  test('can shrink again', async () => {
    const storage = storageOf();
    await stateIn(storage, [draft.set(LONG)]);

    await stateIn(storage, [draft.set('short')]);

    expect(draft.select(await stateIn(storage))).toBe('short');
  });

  test('is wiped whole', async () => {
    const storage = storageOf();
    await stateIn(storage, [draft.set(LONG)]);

    await wipeUser(storage, 'priya');

    expect(storage.values.size).toBe(0);
  });
});
