import { addressesOf } from '../leadFields/addresses';
import type { LeadFields } from '../leadFields/schema';
import { isClosed } from '../leads/standing';
import { UNDATED, type Lead } from '../model/lead';
import { looseKey } from '../readers/text';
import { SECOND } from '../time';
import type { ReadRow } from './readRow';
import { gistOf } from './rowNote';
import { differencesOf, isOtherDay } from './rowToLead';

/** These move as a lead is worked, so a row is still that lead's if only they differ. */
const WORKING_FIELDS = ['name', 'status', 'score', 'nextFollowUpAt'];

const TITLE = /^(?:mr|ms|dr|shri|श्री)[. ]+/i;

const nameKeyOf = ({ name }: LeadFields) => looseKey(name.replace(TITLE, ''));

export function isNamesake(a: LeadFields, b: LeadFields): boolean {
  return nameKeyOf(a) === nameKeyOf(b);
}

/** One key for each of a person's addresses, which someone of another name does not share. */
export function personKeysOf(fields: LeadFields): string[] {
  return addressesOf(fields).map(address => `${address} ${nameKeyOf(fields)}`);
}

/** What a row and a lead match by: their addresses or, where they have none, their name. */
export function matchKeysOf(fields: LeadFields): string[] {
  const addresses = addressesOf(fields);
  return addresses.length > 0 ? addresses : [`name ${fields.name}`];
}

/** Gives the leads that a row matches, those that share its main phone first. */
export function createMatcher(leads: readonly Lead[]): (row: ReadRow) => Lead[] {
  if (leads.length === 0) return () => [];
  const byKey = new Map<string, Lead[]>();
  for (const lead of leads) {
    for (const key of matchKeysOf(lead)) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push(lead);
    }
  }
  return row => [...new Set(matchKeysOf(row.fields).flatMap(key => byKey.get(key) ?? []))];
}

/** Whether the lead already has every value of the row, its note aside. */
export function hasFieldsOf(lead: Lead, row: ReadRow): boolean {
  const closedAt = row.closedAt === UNDATED ? null : row.closedAt;
  const isOfOtherDay =
    row.createdAt === null
      ? isClosed(lead) && isOtherDay(closedAt, lead.wonAt ?? lead.lostAt)
      : isOtherDay(row.createdAt, lead.createdAt);
  return (
    !isOfOtherDay &&
    isNamesake(lead, row.fields) &&
    Object.keys(differencesOf(row, lead)).every(field => WORKING_FIELDS.includes(field))
  );
}

/** Of several leads on one phone, the one that the row is most like. */
export function likeliestOf(leads: readonly Lead[], row: ReadRow): Lead | undefined {
  if (leads.length < 2) return leads[0];
  const [best] = leads
    .map(lead => ({
      lead,
      otherName: Number(!isNamesake(lead, row.fields)),
      otherTime: Number(Math.abs(lead.createdAt - (row.createdAt ?? 0)) >= SECOND),
      differences: Object.keys(differencesOf(row, lead)).length,
      closed: Number(isClosed(lead)),
    }))
    .sort(
      (a, b) =>
        a.otherName - b.otherName ||
        a.otherTime - b.otherTime ||
        a.differences - b.differences ||
        a.closed - b.closed,
    );
  return best?.lead;
}

/** The same for two rows that say the same. */
export function signatureOf(row: ReadRow): string {
  const { fields, stage, ownerId, createdAt, lastContactAt, closedAt, lostReason } = row;
  const rest = [stage.id, ownerId, createdAt, lastContactAt, closedAt, lostReason];
  return JSON.stringify([fields, ...rest, gistOf(row.note)]).toLowerCase();
}
