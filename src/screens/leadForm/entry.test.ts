import { aLead } from '../../../__tests__/support/samples';
import { leadFieldsSchema } from '../../../domain/leadFields/schema';
import { byId } from '../../../domain/lists';
import { STARTING_STAGES } from '../../../domain/model/workspace';
import { changesToEdit, entryOf } from './entry';

const stages = byId(STARTING_STAGES);

/** The changes for a lead in `fromStageId` whose form was given these values. */
function changesFor(fromStageId, { fields, ...placement }) {
  const lead = aLead({ stageId: fromStageId });
  const entry = {
    ...entryOf(lead),
    ...placement,
    fields: leadFieldsSchema.parse({ ...lead, ...fields }),
  };
  return changesToEdit(lead, entry, stages, null);
}

test('an untouched form changes nothing', () => {
  expect(changesFor('demo', {})).toEqual([]);
});

test('a status that only follows from a move is not sent as an edit', () => {
  const changes = changesFor('demo', { stageId: 'lost', fields: { status: 'lost' } });
  expect(changes).toMatchObject([{ op: 'moveLead' }]);
});

test('a status chosen on reviving a deal replaces the one that the move gives', () => {
  expect(changesFor('lost', { stageId: 'demo', fields: { status: 'hot' } })).toMatchObject([
    { op: 'moveLead' },
    { op: 'editLead', payload: { before: { status: 'warm' }, after: { status: 'hot' } } },
  ]);
});
