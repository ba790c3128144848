import { common as english } from '../../src/i18n/en/common';
import { common as hindi } from '../../src/i18n/hi/common';
import { STANDARD_PLACEHOLDERS } from '../leads/placeholders';
import { withField, withFieldRemoved } from './customFields';

const budget = { id: 'budget', label: 'Budget', type: 'number', choices: [] };
const fields = (count, removed) =>
  Array.from({ length: count }, (_, n) => ({ ...budget, id: `${n}`, label: `F${n}`, removed }));
const withChoices = (...choices) => withField([], { ...budget, type: 'choice', choices });

test('no field may take the label of a standard field or a placeholder', () => {
  const labels = [english.fields, hindi.fields].flatMap(Object.values);
  for (const label of [...labels, ...STANDARD_PLACEHOLDERS]) {
    expect(() => withField([], { ...budget, label: label.toUpperCase() })).toThrow(
      'labelIsStandard',
    );
  }
});

test.each(['{Budget', 'Budget}'])('the label %s is refused for its brace', label => {
  expect(() => withField([], { ...budget, label })).toThrow('labelHasBraces');
});

test('two fields cannot share a label, whatever its case', () => {
  expect(() => withField(fields(1, false), { ...budget, label: 'f0' })).toThrow('nameTaken');
});

test('a removed field keeps its label to itself', () => {
  expect(() => withField(fields(1, true), { ...budget, label: 'F0' })).toThrow(
    'labelOfRemovedField',
  );
});

test('a saved field cannot change its type', () => {
  expect(() => withField([budget], { ...budget, type: 'date' })).toThrow('typeIsFixed');
});

test('twenty fields can be in use, and no more', () => {
  expect(withField(fields(19, false), budget)).toHaveLength(20);
  expect(() => withField(fields(20, false), budget)).toThrow('tooManyFieldsInUse');
});

test('a field cannot be brought back while twenty are in use', () => {
  const all = [...fields(20, false), { ...budget, removed: true }];
  expect(() => withFieldRemoved(all, 'budget', false)).toThrow('tooManyFieldsInUse');
});

test('a workspace can have a hundred fields with the removed ones, and no more', () => {
  expect(withField(fields(99, true), budget)).toHaveLength(100);
  expect(() => withField(fields(100, true), budget)).toThrow('tooManyFieldsEver');
});

test('renaming a removed field leaves it removed', () => {
  const [renamed] = withField([{ ...budget, removed: true }], { ...budget, label: 'Old budget' });
  expect(renamed).toMatchObject({ label: 'Old budget', removed: true });
});

test('a choice field needs a choice', () => {
  expect(() => withChoices()).toThrow('noChoices');
});

test('a choice cannot be listed twice', () => {
  const choices = ['Low', 'low'].map(text => ({ text, savedText: null }));
  expect(() => withChoices(...choices)).toThrow('choiceRepeated');
});

test('two choices cannot swap names', () => {
  expect(() =>
    withChoices({ text: 'High', savedText: 'Low' }, { text: 'Low', savedText: 'High' }),
  ).toThrow('choicesSwapped');
});
