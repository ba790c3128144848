import { suggestField } from './suggestField';

test.each([
  ['Renewal', ['18/02/27', '3 May 2027'], 'date'],
  ['Sum assured', ['50000', '10 L'], 'number'],
  ['Policy No', ['4512345', '4598760'], 'text'],
  ['Policy', ['004512345', '004598760'], 'text'],
  ['Plan', ['Term', 'Health', 'term', 'Term', 'Health', 'Term'], 'choice'],
])('“%s” holding %j makes a %s field', (heading, cells, type) => {
  const table = { headings: [heading], rows: cells.map(cell => ({ cells: [cell] })) };

  expect(suggestField(table, 0).type).toBe(type);
});
