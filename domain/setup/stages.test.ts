import { STARTING_STAGES } from '../model/workspace';
import { planDeletion, withStage } from './stages';

const [contact, , , won] = STARTING_STAGES;
const namesWith = stage => withStage(STARTING_STAGES, stage).map(each => each.name);

test('a new open stage joins after the last open one', () => {
  const names = namesWith({ id: 'visit', name: 'Visit', kind: 'open' });
  expect(names).toEqual(['Contact', 'Demo', 'Negotiation', 'Visit', 'Won', 'Lost']);
});

test('a new lost stage joins at the end', () => {
  expect(namesWith({ id: 'junk', name: 'Junk', kind: 'lost' }).at(-1)).toBe('Junk');
});

test('a renamed stage keeps its place', () => {
  expect(namesWith({ ...contact, name: 'Enquiry' })[0]).toBe('Enquiry');
});

test('two stages cannot share a name, whatever its case', () => {
  expect(() => namesWith({ id: 'new', name: 'DEMO', kind: 'open' })).toThrow('nameTaken');
});

test('a twenty-first stage is refused', () => {
  const stages = Array.from({ length: 20 }, (_, n) => ({ ...contact, id: `${n}`, name: `${n}` }));
  expect(() => withStage(stages, won)).toThrow('tooManyStages');
});

test('the last open stage cannot be marked Won', () => {
  expect(() => withStage([contact, won], { ...contact, kind: 'won' })).toThrow('lastOpenStage');
});

test('the last open stage cannot be deleted', () => {
  expect(() => planDeletion([contact, won], 'contact', 'won')).toThrow('lastOpenStage');
});
