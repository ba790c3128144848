import { createTranslator } from '.';
import { en } from './en';
import { hi } from './hi';

/** The placeholders of each text, by its key. */
function placeholdersIn(words, prefix = '') {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key}: ${[...new Set(value.match(/\{\{\w+/g))].sort()}`]
      : placeholdersIn(value, `${prefix}${key}.`),
  );
}

test('each Hindi text has the placeholders of its English one', () => {
  expect(placeholdersIn(hi).sort()).toEqual(placeholdersIn(en).sort());
});

test('counts are written with Indian grouping', () => {
  expect(createTranslator('en').t('common.leadCount', { count: 100_000 })).toBe('1,00,000 leads');
});

test('a name that looks like a placeholder stays text', () => {
  expect(createTranslator('en').t('common.ownedBy', { name: '$t(common.save) {{name}}' })).toBe(
    'With $t(common.save) {{name}}',
  );
});
