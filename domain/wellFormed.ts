const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Text, or anything that holds text, with each half of a broken emoji replaced by the mark
 * for an unreadable character. Firestore fails a whole commit that holds one.
 */
export function wellFormed<T>(value: T): T {
  if (typeof value === 'string')
    return value.replace(SURROGATES, found => (found.length === 2 ? found : '\ufffd')) as T;
  if (Array.isArray(value)) return value.map(wellFormed) as T;
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(Object.entries(value).map(wellFormed)) as T;
}

function isPlainObject(value: unknown): value is object {
  return (
    typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype
  );
}
