/**
 * Between the app's records and Firestore's documents. In a record, a time is
 * milliseconds, in a top-level field named `at` or ending in `At`. In a
 * document it is a Timestamp. A record's `id` is its document's id.
 */

import { openWorkOf } from './leads/followUp';
import type { Lead } from './model/lead';
import { upgraded } from './upgrade';
import { wellFormed } from './wellFormed';

type Fields = Record<string, unknown>;

/** These always take the server's time, whatever the record says. */
const SERVER_TIMED = new Set(['updatedAt', 'deletedAt']);

/** `serverTime` is the calling SDK's server-timestamp marker. */
export function toDocument(record: object, serverTime: unknown): Fields {
  const document: Fields = {};
  const forQueries = isWholeLead(record) ? Object.entries(openWorkOf(record)) : [];
  for (const [field, value] of [...Object.entries(record), ...forQueries]) {
    if (field === 'id') continue;
    const isTime = typeof value === 'number' && (field === 'at' || field.endsWith('At'));
    if (!isTime) document[field] = wellFormed(value);
    else document[field] = SERVER_TIMED.has(field) ? serverTime : new Date(value);
  }
  return document;
}

function isWholeLead(record: object): record is Lead {
  return 'origin' in record && 'enquiredAt' in record;
}

export function fromDocument<T extends { id: string }>(
  collection: string,
  id: string,
  document: Fields,
): T {
  const record: Fields = {};
  for (const field in document) {
    if (field === 'openFollowUpAt' || field === 'openEnquiryAt') continue;
    const value = document[field];
    record[field] = isTimestamp(value) ? Math.floor(value.toMillis()) : value;
  }
  record.id = id;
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
