import fc from 'fast-check';
import { aLead } from '../../__tests__/support/samples';
import { departuresReceived, leadsReceived, leadsReducer } from './leads';
import { allIn } from './shards';

const after = (...actions) =>
  actions.reduce((state, action) => leadsReducer(state, action, ['priya']), undefined);
const received = values => leadsReceived([aLead(values)]);
const departed = revision => departuresReceived([{ leadId: 'lead', revision }]);

test('an older copy does not replace a newer one', () => {
  expect(
    after(received({ revision: 3 }), received({ revision: 2, updatedAt: 99 })).newestFirst,
  ).toMatchObject([{ revision: 3 }]);
});

test('a slow reply does not bring back a lead that has left', () => {
  expect(after(departed(3), received({ revision: 2 })).newestFirst).toEqual([]);
});

test('a lead that came back outlives its old departure', () => {
  expect(after(received({ revision: 4 }), departed(3)).newestFirst).toHaveLength(1);
});

test('a lead of an owner that the phone does not carry is not kept', () => {
  expect(after(received({ ownerId: 'rohan' })).newestFirst).toEqual([]);
});

test('the list is always the stored leads, newest first', () => {
  const small = fc.integer({ min: 1, max: 9 });
  const lead = fc
    .record({
      id: small.map(String),
      revision: small,
      updatedAt: small,
      deletedAt: fc.constantFrom(null, null, 1),
    })
    .map(aLead);
  const batches = fc.array(fc.uniqueArray(lead, { selector: each => each.id }), { minLength: 1 });

  fc.assert(
    fc.property(batches, arrivals => {
      const { newestFirst, shards } = after(...arrivals.map(leads => leadsReceived(leads)));
      expect(new Set(newestFirst)).toEqual(new Set(allIn(shards)));
      expect(newestFirst.map(each => each.updatedAt)).toEqual(
        allIn(shards)
          .map(each => each.updatedAt)
          .sort()
          .reverse(),
      );
    }),
    { seed: 1 },
  );
});
