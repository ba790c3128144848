import { blankVariables, textOf } from './whatsAppTemplate';

const namesIn = body => blankVariables({ header: '', body }).map(variable => variable.name);

test('numbered variables come once each, in the order of their numbers', () => {
  expect(namesIn('At {{2}}, {{10}} meets {{1}}. Thanks, {{1}}.')).toEqual(['1', '2', '10']);
});

test('named variables come in the order that they are read', () => {
  expect(namesIn('Dear {{name}}, see you in {{city}}.')).toEqual(['name', 'city']);
});

test('a header and a body each have their own first variable', () => {
  const variables = [
    { part: 'header', name: '1', value: 'Baner' },
    { part: 'body', name: '1', value: 'Kiran' },
  ];
  expect(textOf({ header: 'In {{1}}', body: 'Hi {{1}}!', variables })).toBe('In Baner\nHi Kiran!');
});
