import { BLANK_FIELDS } from '../leadFields/schema';
import {
  fillTemplate,
  toStoredTemplate,
  toTypedTemplate,
  unknownPlaceholders,
} from './placeholders';

const project = { id: 'f1', label: 'Project', type: 'text', choices: [], removed: false };
const workspace = { name: 'Sahyadri Realty', currency: 'INR', customFields: [project] };

function fill(template, values) {
  const lead = { ...BLANK_FIELDS, name: 'Kiran Rao', ...values };
  return fillTemplate(template, { lead, ownerName: 'Asha', workspace, language: 'en' });
}

test('a lead’s fields are written as a person would write them', () => {
  const values = { dealValue: 450_000, expectedCloseDate: '2027-04-03' };

  expect(fill('{firstName}: {dealValue} by {closeDate}', values)).toBe(
    'Kiran: ₹4,50,000 by 3 Apr 2027',
  );
});

test('a blank field leaves nothing behind', () => {
  expect(fill('[{city}{custom.f1}]')).toBe('[]');
});

test('braces and dollar signs in a lead’s own text stay text', () => {
  expect(fill('Hello {name}', { name: '{owner} $&' })).toBe('Hello {owner} $&');
});

test('a custom field still fills in after it is renamed', () => {
  const stored = toStoredTemplate('About {Project}', workspace);
  const renamed = { ...workspace, customFields: [{ ...project, label: 'Site' }] };

  expect(toTypedTemplate(stored, renamed)).toBe('About {Site}');
  expect(fill(stored, { custom: { f1: 'Green Acres' } })).toBe('About Green Acres');
});

test('names that are no field are reported', () => {
  expect(unknownPlaceholders('{name} {nmae} {custom.f1} {constructor}', workspace)).toEqual([
    'nmae',
    'constructor',
  ]);
});
