import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changeLeads,
  LEADS_PER_PART,
  refuseBulk,
  type BulkAction,
} from '../../../domain/bulk/calls';
import { chunksOf } from '../../../domain/lists';
import type { Lead } from '../../../domain/model/lead';
import { enrolLeads, type RefusedLead } from '../../../domain/sequences/calls';
import { callServer } from '../../api/callServer';
import type { Backend } from '../../api/records';
import { showToast } from '../../components/Toasts';
import { useSession } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useBackend } from '../../hooks/useBackend';
import { selectIsLeadPending } from '../../store/selectors/leads';
import { newId } from '../../utils/newId';

export type BulkChoice = BulkAction | { kind: 'enrol'; sequenceId: string; again: boolean };

export interface Run {
  id: string;
  choice: BulkChoice;
  leads: readonly Lead[];
  /** The leads that go to the server, a call to each part. */
  parts: Lead[][];
  partsDone: number;
  /** A lead that was already as the action would leave it is neither changed nor refused. */
  changedCount: number;
  refused: RefusedLead[];
}

export type BulkRun = ReturnType<typeof useBulkRun>;

/** Sends a bulk action part by part. After a failure, a retry goes on from the part that failed. */
export function useBulkRun() {
  const { t } = useTranslation();
  const backend = useBackend();
  const { store } = useSession();
  const [run, setRun] = useState<Run | null>(null);

  const send = useAction(async (from: Run) => {
    let latest = from;
    setRun(latest);
    for (const part of from.parts.slice(from.partsDone)) {
      const { changedCount, refused } = await sendPart(backend, latest, part);
      latest = {
        ...latest,
        partsDone: latest.partsDone + 1,
        changedCount: latest.changedCount + changedCount,
        refused: latest.refused.concat(refused),
      };
      setRun(latest);
    }
    if (latest.refused.length > 0) return;
    setRun(null);
    if (latest.changedCount === 0) showToast(t('bulk.noneChanged'), 'info');
    else showToast(t(`bulk.done.${latest.choice.kind}`, { count: latest.changedCount }));
  });

  function start(choice: BulkChoice, leads: readonly Lead[]) {
    // The action does not wait in the queue, so it would overtake a lead's earlier changes.
    const isUnsent = (lead: Lead) => selectIsLeadPending(store.getState(), lead.id);
    const { reason } = refuseBulk('unsent');
    const refused = leads.filter(isUnsent).map(lead => ({ leadId: lead.id, reason }));
    const ready = leads.filter(lead => !isUnsent(lead));
    const parts = chunksOf(ready, LEADS_PER_PART);
    send.run({ id: newId(), choice, leads, parts, partsDone: 0, changedCount: 0, refused });
  }

  return {
    /** The action under way, or one that ended with refusals to report. */
    run,
    error: send.error,
    start,
    retry: () => run && send.run(run),
    dismiss: () => setRun(null),
  };
}

async function sendPart(
  backend: Backend,
  { id: runId, choice, parts, partsDone }: Run,
  leads: Lead[],
) {
  if (choice.kind === 'enrol') {
    const leadIds = leads.map(lead => lead.id);
    const { sequenceId, again } = choice;
    const { refused } = await callServer(backend, enrolLeads, { sequenceId, leadIds, again });
    return { changedCount: leads.length - refused.length, refused };
  }
  return callServer(backend, changeLeads, {
    runId,
    index: partsDone,
    isLast: partsDone === parts.length - 1,
    action: choice,
    leads: leads.map(({ id, stageId, ownerId }) => ({ id, stageId, ownerId })),
  });
}
