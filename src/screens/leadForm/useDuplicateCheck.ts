import { useState } from 'react';
import {
  addressesOf,
  contactOf,
  sharesAddressWith,
  type Contact,
} from '../../../domain/leadFields/addresses';
import { findDuplicates, type DuplicateMatch } from '../../../domain/ops/calls';
import { MINUTE, SECOND } from '../../../domain/time';
import { callServer } from '../../api/callServer';
import { failureOf } from '../../api/failure';
import type { Backend } from '../../api/records';
import { useSession } from '../../context/session';
import { useBackend } from '../../hooks/useBackend';
import type { AppStore } from '../../store/rootReducer';
import { selectTeam } from '../../store/selectors/account';
import { selectIsLeadPending, selectLeads } from '../../store/selectors/leads';
import { reportError } from '../../utils/reportError';
import type { Recheck } from './entry';

const WAIT_ON_SAVE = 1.5 * SECOND;
const CALL_TIMEOUT = MINUTE;
const ANSWER_LIFETIME = 5 * MINUTE;
const MOST_LISTED = 20;

export interface Findings {
  matches: DuplicateMatch[];
  /** Set if the server has not answered, so that it checks when the lead reaches it. */
  recheck: Recheck;
}

export interface DuplicateCheck {
  /** For while the member is still typing. Its answer is kept for the save. */
  checkAhead(contact: Contact): Promise<Findings>;
  /** Gives the server only a moment. */
  checkQuickly(contact: Contact): Promise<Findings>;
}

/** Finds other leads with a phone or email. `stored` is what an edited lead has already, which needs no check. */
export function useDuplicateCheck(leadId: string, stored: Contact | undefined): DuplicateCheck {
  const backend = useBackend();
  const { store } = useSession();
  const [check] = useState(() => createCheck(backend, store, leadId, stored));
  return check;
}

function createCheck(
  backend: Backend,
  store: AppStore,
  leadId: string,
  stored?: Contact,
): DuplicateCheck {
  const storedAddresses = stored ? addressesOf(stored) : [];
  const asked = new Map<string, { at: number; answer: Promise<DuplicateMatch[] | null> }>();

  /** Null if the server cannot be asked, or fails. */
  async function askServer(contact: Contact) {
    const key = addressesOf(contact).join();
    const earlier = asked.get(key);
    if (earlier && Date.now() - earlier.at < ANSWER_LIFETIME) return earlier.answer;
    if (!store.getState().connection.isOnline) return null;

    const question = { leadId, ...contactOf(contact) };
    const answer = callServer(backend, findDuplicates, question, CALL_TIMEOUT).catch(error => {
      if (failureOf(error).kind === 'crashed') reportError(error);
      asked.delete(key);
      return null;
    });
    asked.set(key, { at: Date.now(), answer });
    return answer;
  }

  async function check(contact: Contact, longestWait: number): Promise<Findings> {
    if (addressesOf(contact).every(address => storedAddresses.includes(address)))
      return { matches: [], recheck: null };

    const state = store.getState();
    const held = selectLeads(state)
      .filter(sharesAddressWith(contact))
      .filter(lead => lead.id !== leadId)
      .slice(0, MOST_LISTED);
    const seenLeadIds = held.map(lead => lead.id);
    const onPhone = held.map(lead => ({
      lead,
      ownerName: selectTeam(state)?.membersById.get(lead.ownerId)?.displayName ?? '',
    }));

    const onServer = await within(held.length > 0 ? 0 : longestWait, askServer(contact));
    if (onServer === null) return { matches: onPhone, recheck: { seenLeadIds } };
    // The phone knows better about a lead whose changes it has yet to send.
    const further = onServer.filter(
      ({ lead }) =>
        !lead || !(seenLeadIds.includes(lead.id) || selectIsLeadPending(state, lead.id)),
    );
    return { matches: [...onPhone, ...further], recheck: null };
  }

  return {
    checkAhead: contact => check(contact, CALL_TIMEOUT),
    checkQuickly: contact => check(contact, WAIT_ON_SAVE),
  };
}

/** The answer, or null if it takes longer than this. */
function within<T>(milliseconds: number, answer: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
