import { unseenDamage } from '../../src/store/damage';
import { readPreferences } from '../../src/store/preferences';
import { opQueued } from '../../src/store/queue';
import { selectQueue } from '../../src/store/selectors/pending';
import formatOne from '../fixtures/phone-format-1.json';
import { stateIn, storageOf } from './stored';

const QUEUE = 'user/priya/queue/0';

function cutShort(storage, key) {
  storage.values.set(key, storage.values.get(key).slice(0, -1));
  return storage;
}

test.each(Object.keys(formatOne).filter(key => key !== QUEUE))(
  'with %s damaged, the store opens with its unsent work',
  async key => {
    const state = await stateIn(cutShort(storageOf(formatOne), key));

    expect(selectQueue(state)).toMatchObject([{ op: 'moveLead' }]);
  },
);

test('with one piece of the queue damaged, the rest is there, and each lost subject is named', async () => {
  const subjects = Array.from({ length: 60 }, (_, index) => `Lead ${index}`);
  const note = id => ({ id, op: 'logActivity', payload: { leadId: id, type: 'note' } });
  const storage = storageOf();
  await stateIn(
    storage,
    subjects.map(subject => opQueued({ op: note(subject), subject })),
  );

  const state = await stateIn(cutShort(storage, QUEUE));

  const rest = selectQueue(state).map(op => op.subject);
  expect(rest).not.toEqual([]);
  expect([...unseenDamage.select(state).subjects, ...rest]).toEqual(subjects);
});

test('the damage is still told of after a restart', async () => {
  const storage = cutShort(storageOf(formatOne), QUEUE);
  await stateIn(storage);

  expect(unseenDamage.select(await stateIn(storage))).toEqual({
    kinds: ['queue'],
    subjects: ['Kiran Rao'],
  });
});

test('a row too large for Android to read costs only that row', async () => {
  const storage = storageOf({ ...formatOne, 'user/priya/leads/0': 'क'.repeat(1_000_000) });

  const state = await stateIn(storage);

  expect(unseenDamage.select(state).kinds).toEqual(['copy']);
  expect(selectQueue(state)).toHaveLength(1);
});

test('a damaged preference costs no other', async () => {
  const storage = storageOf({ 'phone/theme': 'dark', 'phone/lastUid': 'priya' });

  const preferences = await readPreferences(cutShort(storage, 'phone/theme'));

  expect(preferences).toMatchObject({ theme: 'system', lastUid: 'priya' });
});

test('storage that gives nothing at all is not taken for damaged', async () => {
  const storage = Object.assign(storageOf(formatOne), { failsToRead: true });

  await expect(stateIn(storage)).rejects.toThrow('cannot be read');
  expect(storage.values).toEqual(storageOf(formatOne).values);
});
