import { useState } from 'react';
import {
  ADDRESS_FIELDS,
  addressesOf,
  NO_CONTACT,
  sharesAddressWith,
  type Contact,
} from '../../../domain/leadFields/addresses';
import { valuesIn } from '../../../domain/leadFields/uses';
import { personOf, type Lead } from '../../../domain/model/lead';
import { findDuplicates, type DuplicateMatch } from '../../../domain/ops/calls';
import { recheckAfterSeeing, type Recheck } from '../../../domain/people/recheck';
import { openThenNewest } from '../../../domain/people/relations';
import { MINUTE, SECOND } from '../../../domain/time';
import { callServer } from '../../api/callServer';
import { failureOf } from '../../api/failure';
import type { Backend } from '../../api/records';
import { useSession } from '../../context/session';
import { useBackend } from '../../hooks/useBackend';
import type { AppStore, RootState } from '../../store/rootReducer';
import { selectTeam } from '../../store/selectors/account';
import { selectIsLeadPending, selectLead, selectLeads } from '../../store/selectors/leads';
import { reportError } from '../../utils/reportError';

const WAIT_ON_SAVE = 1.5 * SECOND;
const CALL_TIMEOUT = MINUTE;
const ANSWER_LIFETIME = 5 * MINUTE;
const MOST_LISTED = 20;

export interface Findings {
  matches: DuplicateMatch[];
  /** Unless the server has found no match, it checks again when the lead reaches it, and notes a clash. */
  recheck: Recheck;
}

export interface DuplicateCheck {
  /** For while the member is still typing. Its answer is kept for the save. */
  checkAhead(contact: Contact): Promise<Findings>;
  /** Gives the server only a moment. */
  checkQuickly(contact: Contact): Promise<Findings>;
}

/** Finds other people's leads with a phone or email. `known` is a deal of this person, whose addresses need no check. */
export function useDuplicateCheck(leadId: string, known: Lead | undefined): DuplicateCheck {
  const backend = useBackend();
  const { store } = useSession();
  const [check] = useState(() => createCheck(backend, store, leadId, known));
  return check;
}

function createCheck(
  backend: Backend,
  store: AppStore,
  leadId: string,
  known?: Lead,
): DuplicateCheck {
  const knownAddresses: (string | null)[] = known ? addressesOf(known) : [];
  const isSomeoneElse = (lead: Lead) => personOf(lead) !== (known ? personOf(known) : leadId);
  const asked = new Map<string, { at: number; answer: Promise<DuplicateMatch[] | null> }>();

  function uncheckedPartOf(contact: Contact): Contact {
    const fields = ADDRESS_FIELDS.filter(field => !knownAddresses.includes(contact[field]));
    return { ...NO_CONTACT, ...valuesIn(fields, contact) };
  }

  /** Null if the server cannot be asked, or fails. */
  async function askServer(contact: Contact) {
    const key = addressesOf(contact).join();
    const earlier = asked.get(key);
    if (earlier && Date.now() - earlier.at < ANSWER_LIFETIME) return earlier.answer;
    if (!store.getState().connection.isOnline) return null;

    const question = { leadId, ...contact };
    const answer = callServer(backend, findDuplicates, question, CALL_TIMEOUT).catch(error => {
      if (failureOf(error).kind === 'crashed') reportError(error);
      asked.delete(key);
      return null;
    });
    asked.set(key, { at: Date.now(), answer });
    return answer;
  }

  async function check(contact: Contact, longestWait: number): Promise<Findings> {
    const unchecked = uncheckedPartOf(contact);
    if (addressesOf(unchecked).length === 0) return { matches: [], recheck: null };

    const state = store.getState();
    const sharing = selectLeads(state).filter(sharesAddressWith(contact)).filter(isSomeoneElse);
    const held = sharing.filter(sharesAddressWith(unchecked)).sort(openThenNewest);
    const onPhone = held.slice(0, MOST_LISTED).map(lead => ({
      lead,
      ownerName: selectTeam(state)?.membersById.get(lead.ownerId)?.displayName ?? '',
    }));

    const onServer = await within(held.length > 0 ? 0 : longestWait, askServer(unchecked));
    // The answer may be minutes old, so the phone knows better about any lead that it has or had.
    const further = (onServer ?? []).filter(
      ({ lead }) => !lead || (isSomeoneElse(lead) && latestCopyOf(lead, state) === lead),
    );
    const matches = [...onPhone, ...further];
    if (onServer?.length === 0 && matches.length === 0) return { matches, recheck: null };

    const seen = [...sharing, ...further.flatMap(({ lead }) => lead ?? [])];
    const hidden = further.filter(({ lead }) => !lead);
    return { matches, recheck: recheckAfterSeeing(seen, hidden.length) };
  }

  return {
    checkAhead: contact => check(contact, CALL_TIMEOUT),
    async checkQuickly(contact) {
      const findings = await check(contact, WAIT_ON_SAVE);
      // The member may now change or delete a match, so the next save asks afresh.
      asked.clear();
      return findings;
    },
  };
}

/** A match as it now stands, or undefined if the phone knows that it has gone. */
export function latestCopyOf(match: Lead, state: RootState): Lead | undefined {
  const hasLeft =
    selectIsLeadPending(state, match.id) || (state.leads.departed[match.id] ?? 0) > match.revision;
  return selectLead(state, match.id) ?? (hasLeft ? undefined : match);
}

/** The answer, or null if it takes longer than this. */
function within<T>(milliseconds: number, answer: Promise<T>): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), milliseconds);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
