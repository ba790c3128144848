import { aLead, at } from '../../__tests__/support/samples';
import { STARTING_STAGES } from '../model/workspace';
import { boardOf } from './board';
import { overviewOf } from './overview';

const overviewAt = (time, ...leads) => overviewOf(leads.map(aLead), STARTING_STAGES, at(time));

test('the pipeline value leaves out won and lost deals', () => {
  const deals = ['contact', 'demo', 'won', 'lost'].map(stageId => ({ stageId, dealValue: 100 }));

  expect(overviewAt('2027-01-07 12:00', ...deals).pipelineValue).toBe(200);
});

test('Home and the board both count a deal in an unknown stage as open', () => {
  const deal = { stageId: 'unknown', dealValue: 100 };

  expect(overviewAt('2027-01-07 12:00', deal).pipelineValue).toBe(100);
  expect(boardOf([aLead(deal)], STARTING_STAGES)[0].value).toBe(100);
});

test('today runs from midnight to midnight, soonest first', () => {
  const due = ['2027-01-08 00:00', '2027-01-07 23:50', '2027-01-07 00:00', '2027-01-06 23:59'].map(
    name => ({ name, nextFollowUpAt: at(name) }),
  );

  expect(overviewAt('2027-01-07 00:10', ...due).today.map(lead => lead.name)).toEqual([
    '2027-01-07 00:00',
    '2027-01-07 23:50',
  ]);
});

test.each([
  ['no contact', null, 1],
  ['a contact before it was due', at('2027-01-07 09:59'), 1],
  ['a contact since it was due', at('2027-01-07 10:01'), 0],
])('a past follow-up with %s makes the overdue count right', (_, lastContactAt, count) => {
  expect(
    overviewAt('2027-01-07 12:00', { nextFollowUpAt: at('2027-01-07 10:00'), lastContactAt })
      .overdue,
  ).toHaveLength(count);
});
