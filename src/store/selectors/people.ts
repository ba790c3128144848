import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Lead } from '../../../domain/model/lead';
import { comingUp } from '../../../domain/occasions/comingUp';
import { relationKeysOf, relationsAmong } from '../../../domain/people/relations';
import { carries } from '../feeds';
import { selectLeads } from './leads';
import { selectPreview } from './pending';
import { createViewSelector } from './views';

/** A shard's leads by what relates them. A change replaces one shard, so only that one is read again. */
export const relationIndexOf = weakMapMemoize((shard: Readonly<Record<string, Lead>>) => {
  const index = new Map<string, Lead[]>();
  for (const lead of Object.values(shard)) {
    for (const key of relationKeysOf(lead)) {
      const sharing = index.get(key);
      if (sharing) sharing.push(lead);
      else index.set(key, [lead]);
    }
  }
  return index;
});

/** Call as `selectRelations(state, lead)`. It reads only the phone's copy, so only what the member may see. */
export const selectRelations = createViewSelector(
  [
    state => state.leads.shards,
    selectPreview,
    state => state.feeds.owners,
    (_, lead: Lead) => lead,
  ],
  (shards, preview, owners, lead) => {
    const keys = relationKeysOf(lead);
    const held = new Set<Lead>();
    for (const shard of shards) {
      const index = relationIndexOf(shard);
      keys.forEach(key => index.get(key)?.forEach(other => held.add(other)));
    }
    const settled = [...held].filter(other => !preview.leads.has(other.id));
    const pending = [...preview.leads.values()].filter(
      other =>
        other.deletedAt === null &&
        carries(owners, other.ownerId) &&
        relationKeysOf(other).some(key => keys.includes(key)),
    );
    return relationsAmong([...pending, ...settled], lead);
  },
);

/** Call as `selectComingUp(state, today)`. */
export const selectComingUp = createViewSelector(
  [selectLeads, state => state.account.workspace?.customFields, (_, today: string) => today],
  (leads, fields, today) => comingUp(leads, fields ?? [], today),
);
