import { withoutSource, withSource, withSourceRenamed } from './sources';

const SOURCES = ['Referral', 'Website', 'Other'];

test('a new source goes before Other', () => {
  expect(withSource(SOURCES, 'Expo')).toEqual(['Referral', 'Website', 'Expo', 'Other']);
});

test('a source cannot be added twice, whatever its case', () => {
  expect(() => withSource(SOURCES, 'website')).toThrow('nameTaken');
});

test('a source past the hundredth is refused', () => {
  const sources = Array.from({ length: 100 }, (_, n) => `Source ${n}`);
  expect(() => withSource(sources, 'Expo')).toThrow('tooManySources');
});

test('a rename may change only the case', () => {
  expect(withSourceRenamed(SOURCES, 'Website', 'WebSite')).toContain('WebSite');
});

test('a source cannot take another’s name', () => {
  expect(() => withSourceRenamed(SOURCES, 'Website', 'referral')).toThrow('nameTaken');
});

test('a source that has gone cannot be renamed', () => {
  expect(() => withSourceRenamed(SOURCES, 'Expo', 'Fair')).toThrow('sourceGone');
});

test('Other can be neither renamed nor removed', () => {
  expect(() => withSourceRenamed(SOURCES, 'Other', 'Misc')).toThrow('fallbackSource');
  expect(() => withoutSource(SOURCES, 'Other')).toThrow('fallbackSource');
});
