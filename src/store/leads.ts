import { createAction, type Action } from '@reduxjs/toolkit';
import { byRecency, excluding, including } from '../../domain/leads/recency';
import type { Departure, Lead } from '../../domain/model/lead';
import { opSent } from './actions';
import { carries, ownersChanged } from './feeds';
import { allIn, findIn, indexed, withoutIds, withRecords, type Shards } from './shards';

const LEADS_PER_SHARD = 200;

/** The live leads, as the server last gave them. */
export interface LeadsState {
  shards: Shards<Lead>;
  /** The same leads, most recently updated first. */
  newestFirst: readonly Lead[];
  /** For each lead that left, the lowest revision still welcome, so a slow reply cannot bring it back. */
  departed: Readonly<Record<string, number>>;
}

type Leaving = Pick<Departure, 'leadId' | 'revision'>;

export const leadsReceived = createAction<Lead[]>('leads/received');
export const departuresReceived = createAction<Departure[]>('leads/departed');

export function leadsStateOf(shards: Shards<Lead>): LeadsState {
  return { shards, newestFirst: allIn(shards).sort(byRecency), departed: {} };
}

/** A plain reducer, because Immer would walk all 50,000 leads to change one. */
export function leadsReducer(
  state = leadsStateOf([]),
  action: Action,
  owners: readonly string[],
): LeadsState {
  if (leadsReceived.match(action)) return receive(state, action.payload, owners);
  if (departuresReceived.match(action)) return depart(state, action.payload);
  if (ownersChanged.match(action)) {
    return drop(
      state,
      state.newestFirst.filter(lead => !carries(owners, lead.ownerId)),
    );
  }
  if (opSent.match(action)) {
    const { lead, departure } = action.payload.outcome;
    const isNews = lead && lead.revision > (findIn(state.shards, lead.id)?.revision ?? 0);
    return depart(receive(state, isNews ? [lead] : [], owners), departure ? [departure] : []);
  }
  return state;
}

function receive(state: LeadsState, leads: readonly Lead[], owners: readonly string[]): LeadsState {
  const arriving: Lead[] = [];
  const replaced: Lead[] = [];
  const leaving: Leaving[] = [];
  const heldLeads = indexed(state.shards);
  for (const lead of leads) {
    const held = findIn(heldLeads, lead.id);
    if (lead.revision < (state.departed[lead.id] ?? 0) || (held && !supersedes(lead, held)))
      continue;
    if (lead.deletedAt !== null || !carries(owners, lead.ownerId)) {
      leaving.push({ leadId: lead.id, revision: lead.revision });
      continue;
    }
    arriving.push(lead);
    if (held) replaced.push(held);
  }
  if (arriving.length === 0) return depart(state, leaving);

  const shards = withRecords(state.shards, arriving, LEADS_PER_SHARD);
  const newestFirst = including(excluding(state.newestFirst, replaced), arriving);
  return depart({ ...state, shards, newestFirst }, leaving);
}

/** A copy from our own write has the phone's time, until the server's copy of that revision comes. */
function supersedes(lead: Lead, held: Lead): boolean {
  return lead.revision === held.revision
    ? lead.updatedAt !== held.updatedAt
    : lead.revision > held.revision;
}

function depart(state: LeadsState, leaving: readonly Leaving[]): LeadsState {
  if (leaving.length === 0) return state;
  const departed = { ...state.departed };
  const stale: Lead[] = [];
  for (const { leadId, revision } of leaving) {
    departed[leadId] = Math.max(revision, departed[leadId] ?? 0);
    const held = findIn(indexed(state.shards), leadId);
    if (held && held.revision < revision) stale.push(held);
  }
  return drop({ ...state, departed }, stale);
}

function drop(state: LeadsState, leads: readonly Lead[]): LeadsState {
  if (leads.length === 0) return state;
  return {
    ...state,
    shards: withoutIds(
      state.shards,
      leads.map(lead => lead.id),
    ),
    newestFirst: excluding(state.newestFirst, leads),
  };
}
