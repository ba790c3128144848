import { BLANK_FIELDS } from '../leadFields/schema';
import {
  fillTemplate,
  gapsIn,
  toStoredTemplate,
  toTypedTemplate,
  unknownPlaceholders,
} from './placeholders';

const project = { id: 'f1', label: 'Project', type: 'text', choices: [], removed: false };
const workspace = { name: 'Sahyadri Realty', currency: 'INR', customFields: [project] };

function contextOf(values) {
  const lead = { ...BLANK_FIELDS, name: 'Kiran Rao', ...values };
  return { lead, ownerName: 'Asha', workspace, language: 'en' };
}

const fill = (template, values) => fillTemplate(template, contextOf(values));

test('a lead’s fields are written as a person would write them', () => {
  const values = { dealValue: 450_000, expectedCloseDate: '2027-04-03' };

  expect(fill('{firstName}: {dealValue} by {closeDate}', values)).toBe(
    'Kiran: ₹4,50,000 by 3 Apr 2027',
  );
});

test('the lead’s company and the sender’s are different placeholders', () => {
  expect(fill('{company} for {leadCompany}', { company: 'Acme' })).toBe('Sahyadri Realty for Acme');
});

test('a fallback stands in for a blank value', () => {
  expect(fill('Homes in {city|your area}.')).toBe('Homes in your area.');
});

test('a value wins over its fallback', () => {
  expect(fill('Homes in {city|your area}.', { city: 'Pune' })).toBe('Homes in Pune.');
});

test('each blank value with no fallback is a gap, once', () => {
  const template = '{name} {city} {area|nearby} {dealName|} {custom.f1} {city}';

  expect(gapsIn(template, contextOf())).toEqual(['city', 'custom.f1']);
});

test('what the sender types fills a gap', () => {
  const context = { ...contextOf(), typedValues: { city: 'Nashik' } };

  expect(fillTemplate('Homes in {city}.', context)).toBe('Homes in Nashik.');
});

test('a custom field keeps its fallback when it is stored and shown again', () => {
  const stored = toStoredTemplate('About {Project|our homes}', workspace);

  expect(fill(stored)).toBe('About our homes');
  expect(toTypedTemplate(stored, workspace)).toBe('About {Project|our homes}');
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
