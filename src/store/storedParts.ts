import type { Lead } from '../../domain/model/lead';
import type { Task } from '../../domain/model/task';
import { leadsStateOf } from './leads';
import type { PendingOp } from './queue';
import type { RootState } from './rootReducer';
import type { Shards } from './shards';
import { upgradedPart } from './upgradeParts';

/** Raise this, and migrate in `fromParts`, with any change to what is stored. See docs/stored-formats.md. */
export const STORED_VERSION = 2;

/** Everything that is stored, by name. Each part is one JSON value under its own key. */
export type Parts = Record<string, unknown>;

const WHOLE_SLICES = ['account', 'feeds', 'notifications', 'conflictNotes', 'kept'] as const;

/** `leads` for `leads/3`, and `account` for `account`. */
export function folderOf(name: string): string {
  return name.replace(/\/.*/, '');
}

/** Whether a part holds what the member typed and the server lacks, which no download can bring back. */
export function isUnsentWork(name: string): boolean {
  return ['queue', 'conflictNotes', 'version'].includes(folderOf(name));
}

export function toParts(state: Omit<RootState, 'connection'>): Parts {
  const parts: Parts = { version: STORED_VERSION };
  for (const name of WHOLE_SLICES) parts[name] = state[name];

  const split = {
    leads: state.leads.shards,
    tasks: state.tasks,
    queue: state.queue,
  };
  for (const [folder, pieces] of Object.entries(split)) {
    for (const [key, piece] of Object.entries(pieces)) parts[`${folder}/${key}`] = piece;
  }
  return parts;
}

export function fromParts(stored: Parts): Partial<RootState> {
  const parts = inPresentFormat(stored);
  return {
    ...Object.fromEntries(
      WHOLE_SLICES.filter(name => name in parts).map(name => [name, parts[name]]),
    ),
    leads: leadsStateOf(shardsIn<Lead>(parts, 'leads')),
    tasks: shardsIn<Task>(parts, 'tasks'),
    queue: shardsIn<PendingOp>(parts, 'queue'),
  };
}

function inPresentFormat(parts: Parts): Parts {
  const { version = STORED_VERSION } = parts;
  if (version === STORED_VERSION) return parts;
  if (version !== 1)
    throw new Error(`The phone holds format ${version}, and this release reads ${STORED_VERSION}`);
  return Object.fromEntries(
    Object.entries(parts).map(([name, part]) => [name, upgradedPart(name, part)]),
  );
}

export function piecesIn<T>(parts: Parts, folder: string): [key: string, piece: T][] {
  const prefix = `${folder}/`;
  return Object.entries(parts)
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, piece]) => [name.slice(prefix.length), piece as T]);
}

export function shardsIn<T>(parts: Parts, folder: string): Shards<T> {
  return piecesIn<Record<string, T>>(parts, folder)
    .sort(([a], [b]) => Number(a) - Number(b))
    .map(([, shard]) => shard);
}
