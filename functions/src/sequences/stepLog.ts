import type { Transaction } from 'firebase-admin/firestore';
import { byId } from '../../../domain/lists';
import type { Enrolment } from '../../../domain/sequences/enrolment';
import { derivedId } from '../core/ids';
import { recordsIn } from '../core/records';
import type { WorkspaceData } from '../core/workspaceData';
import type { ClaimedStep } from './channel';

/** The steps of one sequence that one address has had. Its id is a hash of the two. */
interface StepsHad {
  id: string;
  /** By step id, the enrolment that last took it, and when. */
  steps: Record<string, { taker: string; time: number }>;
}

interface Recipient {
  sequenceId: string;
  address: string;
}

type AddressedStep = Pick<ClaimedStep, 'enrolment' | 'step'> & { address: string };

const idOf = (sequenceId: string, address: string) => derivedId(sequenceId, address);

/** An id alone will not do: enrolling again, or a merge, puts another enrolment under it. */
const takerOf = ({ id, enrolledAt }: Enrolment) => `${id} ${enrolledAt}`;

export function recipientOf({ enrolment, address }: AddressedStep): Recipient {
  return { sequenceId: enrolment.sequenceId, address };
}

/** Leads can share an address, so what has been sent is kept by address too. */
export async function readStepLog(
  transaction: Transaction,
  data: WorkspaceData,
  recipients: Recipient[],
) {
  const log = recordsIn<StepsHad>(data.workspace, 'stepsHad');
  const ids = new Set(recipients.map(({ sequenceId, address }) => idOf(sequenceId, address)));
  const found = ids.size === 0 ? [] : await transaction.getAll(...[...ids].map(id => log.doc(id)));
  const records = byId(found.flatMap(snapshot => snapshot.data() ?? []));

  function write(record: StepsHad) {
    records.set(record.id, record);
    if (Object.keys(record.steps).length > 0) transaction.set(log.doc(record.id), record);
    else transaction.delete(log.doc(record.id));
  }

  return {
    hasHadAny: ({ sequenceId, address }: Recipient) => records.has(idOf(sequenceId, address)),

    /** An enrolment may try its own step again, and one that was asked for again may repeat older ones. */
    wouldRepeat({ enrolment, step, address }: AddressedStep): boolean {
      const taken = records.get(idOf(enrolment.sequenceId, address))?.steps[step.id];
      if (!taken || taken.taker === takerOf(enrolment)) return false;
      return !enrolment.isRepeat || taken.time >= enrolment.enrolledAt;
    },

    add({ enrolment, step, address }: AddressedStep, time: number): void {
      const id = idOf(enrolment.sequenceId, address);
      const steps = { ...records.get(id)?.steps, [step.id]: { taker: takerOf(enrolment), time } };
      write({ id, steps });
    },

    remove({ enrolment, step, address }: AddressedStep): void {
      const id = idOf(enrolment.sequenceId, address);
      const { [step.id]: removed, ...steps } = records.get(id)?.steps ?? {};
      if (removed?.taker === takerOf(enrolment)) write({ id, steps });
    },
  };
}
