import fc from 'fast-check';
import { allIn, findIn, withoutIds, withRecords } from './shards';

const IDS = [...'abcdefgh'];

test('every version of the shards, old or new, finds exactly its own records', () => {
  const step = fc.record({ from: fc.nat(), adds: fc.boolean(), ids: fc.subarray(IDS) });

  fc.assert(
    fc.property(fc.array(step), steps => {
      const versions = [{ shards: [], ids: [] }];
      for (const { from, adds, ids } of steps) {
        const old = versions[from % versions.length];
        versions.push({
          shards: adds
            ? withRecords(
                old.shards,
                ids.map(id => ({ id })),
                3,
              )
            : withoutIds(old.shards, ids),
          ids: IDS.filter(id => (ids.includes(id) ? adds : old.ids.includes(id))),
        });
      }
      for (const { shards, ids } of versions) {
        expect(IDS.filter(id => findIn(shards, id))).toEqual(ids);
        expect(allIn(shards)).toHaveLength(ids.length);
        expect(shards.length).toBeLessThanOrEqual(3);
      }
    }),
    { seed: 1 },
  );
});
