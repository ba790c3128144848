import { wellFormed } from './wellFormed';

test.each([
  ['Ravi \ud83d', 'Ravi \ufffd'],
  ['\ude42 Ravi', '\ufffd Ravi'],
  ['\ud83d🙂', '\ufffd🙂'],
  ['रवि 👨‍👩‍👧', 'रवि 👨‍👩‍👧'],
])('%j becomes %j', (text, mended) => {
  expect(wellFormed(text)).toBe(mended);
});

test('text is mended inside lists, maps and their keys', () => {
  expect(wellFormed({ tags: ['\ud83d'], custom: { '\ud83d': '\ud83d' } })).toEqual({
    tags: ['\ufffd'],
    custom: { '\ufffd': '\ufffd' },
  });
});

test('a date is left as it is', () => {
  const date = new Date();

  expect(wellFormed({ date }).date).toBe(date);
});
