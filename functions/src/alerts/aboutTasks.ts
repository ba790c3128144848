import { overruledFields } from '../../../domain/ops/conflicts';
import type { OpNamed } from '../../../domain/ops/op';
import type { OpOutcome } from '../../../domain/ops/outcome';
import type { Caller } from '../core/handlers';
import { derivedId } from '../core/ids';
import type { Services } from '../services';
import { colleaguesOf } from './colleagues';
import { taskParams } from './taskParams';

type TaskOp = OpNamed<'createTask' | 'editTask' | 'reassignTask' | 'deleteTask'>;
type Kind = 'taskAssigned' | 'taskChanged' | 'taskWithdrawn' | 'taskDone';

/** Tells a task's assignee what someone else did to it, and its giver that it is done. */
export async function alertAboutTask(
  services: Services,
  caller: Caller,
  op: TaskOp,
  outcome: OpOutcome,
): Promise<void> {
  const { task, lead, conflicts = [] } = outcome;
  if (!task) return;
  const overruled = overruledFields(outcome);
  const { id: callerId, displayName: byName } = caller.member;
  const colleagues = colleaguesOf(services, caller);
  const tell = (memberIds: (string | null)[], kind: Kind, id = derivedId(callerId, op.id)) =>
    colleagues.alert(memberIds, { id, leadId: task.leadId }, member => ({
      kind,
      params: { ...taskParams(task, lead, member), byName },
    }));

  switch (op.op) {
    case 'createTask':
      return tell([task.assigneeId], 'taskAssigned');
    case 'deleteTask':
      if (!task.done && overruled.length === 0) await tell([task.assigneeId], 'taskWithdrawn');
      return;
    case 'reassignTask': {
      if (overruled.length > 0 || task.createdById !== callerId) return;
      const otherPhonesChoice = conflicts.find(conflict => conflict.isOverOtherPhone)?.mine;
      await tell([task.assigneeId], 'taskAssigned');
      return tell([String(otherPhonesChoice ?? op.payload.fromAssigneeId)], 'taskWithdrawn');
    }
    case 'editTask': {
      const changed = Object.keys(op.payload.after).filter(field => !overruled.includes(field));
      const both = [task.assigneeId, task.createdById];
      const doneAlertId = derivedId('taskDone', task.id);
      if (changed.includes('done') && task.done) return tell(both, 'taskDone', doneAlertId);
      if (changed.includes('done')) await colleagues.withdraw(both, doneAlertId);
      if (changed.length > 0) await tell([task.assigneeId], 'taskChanged');
    }
  }
}
