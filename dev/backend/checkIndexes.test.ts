import { missingIndexes } from './checkIndexes';

const index = (queryScope, order) => ({
  collectionGroup: 'leads',
  queryScope,
  fields: [{ fieldPath: 'deletedAt', order }],
});
const declared = {
  indexes: [],
  fieldOverrides: [
    {
      collectionGroup: 'leads',
      fieldPath: 'deletedAt',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    },
  ],
};

test('a field override serves a query across workspaces', () => {
  expect(missingIndexes([index('COLLECTION_GROUP', 'ASCENDING')], declared)).toEqual([]);
});

test('an index declared in the other direction is still missing', () => {
  expect(missingIndexes([index('COLLECTION_GROUP', 'DESCENDING')], declared)).toHaveLength(1);
});
