/**
 * Between the app's records and Firestore's documents. In a record, a time is
 * milliseconds, in a top-level field named `at` or ending in `At`. In a
 * document it is a Timestamp. A record's `id` is its document's id.
 */

import { upgraded } from './upgrade';

type Fields = Record<string, unknown>;

/** These always take the server's time, whatever the record says. */
const SERVER_TIMED = new Set(['updatedAt', 'deletedAt']);

/** `serverTime` is the calling SDK's server-timestamp marker. */
export function toDocument(record: object, serverTime: unknown): Fields {
  const document: Fields = {};
  for (const [field, value] of Object.entries(record)) {
    if (field === 'id') continue;
    const isTime = typeof value === 'number' && (field === 'at' || field.endsWith('At'));
    if (!isTime) document[field] = value;
    else document[field] = SERVER_TIMED.has(field) ? serverTime : new Date(value);
  }
  return document;
}

export function fromDocument<T extends { id: string }>(
  collection: string,
  id: string,
  document: Fields,
): T {
  const record: Fields = { ...document, id };
  for (const field in record) {
    const value = record[field];
    if (isTimestamp(value)) record[field] = Math.floor(value.toMillis());
  }
  return upgraded(collection, record as T);
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toMillis' in value &&
    typeof value.toMillis === 'function'
  );
}
