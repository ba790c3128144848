import { partsOf } from './parts';

test.each([
  ['nothing has no parts', '', []],
  ['a short text stays whole', 'Ring me', ['Ring me']],
  ['a line’s end is the best place to cut', 'Ring me\nat six', ['Ring me', 'at six']],
  ['a word is not split', 'Corner flats', ['Corner', 'flats']],
  ['an emoji is not split', 'abcdefghi🌸', ['abcdefghi', '🌸']],
])('%s', (_, text, parts) => {
  expect(partsOf(text, 10)).toEqual(parts);
});
