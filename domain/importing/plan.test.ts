import { aLead } from '../../__tests__/support/samples';
import { readAsSuggested } from '../../dev/checkImport';
import { planImport } from './plan';
import { readCsv } from './readCsv';
import { importedLead, updateOf } from './rowToLead';

function rowsOf(lines) {
  if (lines.length === 0) return [];
  const table = readCsv(
    ['Sr No,Name,Phone,Premium,Date', ...lines.map((line, at) => `${at},${line}`)].join('\n'),
  );
  return table.rows.map(readAsSuggested(table).readRow);
}

/** Plans these lines into a workspace whose leads, with ids from '0', came from `held`. */
function plan(lines, onMatch, held = [], isVisible = () => true) {
  const leads = rowsOf(held).map((row, at) => importedLead(row, { id: String(at) }, 0));
  const known = { leads, isVisible, hasNote: () => false };
  return { leads, ...planImport(rowsOf(lines), known, onMatch) };
}

const TERM = 'Jayant Kale,9876503401,48000';
const HEALTH = 'Mr. JAYANT KALE,9876503401,22500';
const WIFE = 'Kumud Kale,9876503401,31000';

describe('keeping matches', () => {
  test('makes another deal of the same name, and a person of another', () => {
    expect(plan([HEALTH, WIFE], 'keep', [TERM]).kept).toEqual([
      { row: 2, as: 'deal' },
      { row: 3, as: 'person' },
    ]);
  });

  test('skips a row that differs from an earlier one only in its serial number', () => {
    expect(plan([TERM, TERM], 'keep').skipped).toEqual([{ row: 3, cause: 'identical' }]);
  });

  test('makes another deal of a row that differs from its lead only in its date', () => {
    const [first, renewal] = [`${TERM},18/02/2024`, `${TERM},18/02/2025`];

    expect(plan([first, renewal], 'keep', [first]).kept).toEqual([{ row: 3, as: 'deal' }]);
  });

  test('tells nothing of the name on a lead that the member may not see', () => {
    expect(plan([TERM], 'keep', [TERM], () => false).kept).toEqual([{ row: 2, as: 'person' }]);
  });
});

describe('updating', () => {
  test('changes the lead of the row’s own name, among those on one phone', () => {
    const { updates } = plan(['Kumud Kale,9876503401,35000'], 'update', [TERM, WIFE]);

    expect(updates).toMatchObject([{ leadId: '1' }]);
  });

  test('finds each of a person’s deals unchanged, in whatever order they come', () => {
    expect(plan([HEALTH, WIFE, TERM], 'update', [TERM, HEALTH, WIFE]).updates).toEqual([]);
  });

  test.each([
    ['Lost', 'won'],
    ['Hot', 'lost'],
  ])('only notes the status %s for a deal that is %s', (status, stageId) => {
    const table = readCsv(`Name,Phone,Status\nKiran Rao,9876503401,${status}`);
    const row = readAsSuggested(table).readRow(table.rows[0]);
    const lead = aLead({ stageId, phone: '+919876503401' });

    expect(updateOf({ row, barred: [] }, lead)).toEqual({ changes: {}, note: `Status: ${status}` });
  });

  test('does not let a row typed twice overwrite the person’s other deal', () => {
    expect(plan([TERM, TERM], 'update', [TERM, HEALTH]).updates).toEqual([]);
  });

  test('keeps the number that matched, when the row lists a new one before it', () => {
    const { updates, leads } = plan(['Jayant Kale,9876503402 9876503401,48000'], 'update', [TERM]);

    expect(updateOf(updates[0], leads[0]).changes).toEqual({
      phone: '+919876503402',
      secondPhone: '+919876503401',
    });
  });
});
