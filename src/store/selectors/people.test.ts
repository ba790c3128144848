import { aLead } from '../../../__tests__/support/samples';
import { ownersChanged } from '../feeds';
import { leadsReceived } from '../leads';
import { rootReducer } from '../rootReducer';
import { selectRelations } from './people';

const phone = '+919876543210';
const kiran = aLead({ id: 'kiran', phone, company: 'Bharat Forge' });

const stateWith = (...leads) =>
  [ownersChanged(['priya']), leadsReceived([kiran, ...leads])].reduce(rootReducer, undefined);

function relatedIds(state, lead = kiran) {
  const lists = Object.entries(selectRelations(state, lead)).filter(([, list]) => list.length > 0);
  return Object.fromEntries(lists.map(([name, list]) => [name, list.map(each => each.id)]));
}

test('a further deal finds the first deal and the others, open ones first', () => {
  const second = aLead({ id: 'second', personId: 'kiran' });
  const won = aLead({ id: 'won', personId: 'kiran', stageId: 'won', createdAt: 9 });
  expect(relatedIds(stateWith(second, won), second)).toEqual({ deals: ['kiran', 'won'] });
});

test('a deal that also shares the phone and the company is listed once', () => {
  const state = stateWith({ ...kiran, id: 'second', personId: 'kiran' });
  expect(relatedIds(state)).toEqual({ deals: ['second'] });
});

test('someone whose second phone is this one shares the phone', () => {
  const state = stateWith(aLead({ id: 'meera', secondPhone: phone }));
  expect(relatedIds(state)).toEqual({ samePhone: ['meera'] });
});

test.each(['BHARAT FORGE', 'M/s Bharat Forge Pvt. Ltd.', 'Bharat Forge Limited'])(
  '"%s" is the same company',
  company => {
    expect(relatedIds(stateWith(aLead({ id: 'anil', company })))).toEqual({
      sameCompany: ['anil'],
    });
  },
);

test('two leads with no phone and no company are not related', () => {
  const [a, b] = [aLead({ id: 'a' }), aLead({ id: 'b' })];
  expect(relatedIds(stateWith(a, b), a)).toEqual({});
});

test('a lead whose phone is corrected is related no longer', () => {
  const before = stateWith(aLead({ id: 'meera', phone }));
  relatedIds(before);
  const after = rootReducer(before, leadsReceived([aLead({ id: 'meera', revision: 2 })]));
  expect(relatedIds(after)).toEqual({});
});
