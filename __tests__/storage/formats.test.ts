import { selectLeads } from '../../src/store/selectors/leads';
import { selectQueue } from '../../src/store/selectors/pending';
import { selectOpenTasks, selectTimeline } from '../../src/store/selectors/timeline';
import formatOne from '../fixtures/phone-format-1.json';
import formatTwo from '../fixtures/phone-format-2.json';
import { stateIn, storageOf } from './stored';

describe.each([
  [1, formatOne],
  [2, formatTwo],
])('what format %i stored', (_, fixture) => {
  test.each([1, 2])('is whole after %i openings', async count => {
    const storage = storageOf(fixture);
    if (count === 2) await stateIn(storage);

    const state = await stateIn(storage);

    expect(selectLeads(state)).toMatchObject([{ name: 'Kiran Rao', stageId: 'demo' }]);
    expect(selectTimeline(state, 'lead').activities).toMatchObject([
      { summary: 'Prefers evenings' },
    ]);
    expect(selectOpenTasks(state)).toMatchObject([{ title: 'Send the brochure' }]);
    expect(selectQueue(state)).toMatchObject([{ op: 'moveLead' }]);
  });

  test.each(['account', 'feeds', 'notifications'])('opens with every field of %s', async slice => {
    const fieldsIn = async storage => Object.keys((await stateIn(storage))[slice]).sort();

    expect(await fieldsIn(storageOf(fixture))).toEqual(await fieldsIn(storageOf()));
  });
});

test('the present format is stored again just as it was', async () => {
  const storage = storageOf(formatTwo);

  await stateIn(storage);

  expect(storage.values).toEqual(storageOf(formatTwo).values);
});

test('a newer format is refused, not written over', async () => {
  await expect(stateIn(storageOf({ ...formatOne, 'user/priya/version': 99 }))).rejects.toThrow(
    'format 99',
  );
});
