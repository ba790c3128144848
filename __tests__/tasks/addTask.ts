import { randomUUID } from 'node:crypto';
import { newTask } from '../../domain/model/task';
import { DAY } from '../../domain/time';

/** A task that the member gave themselves, due in three days unless told otherwise. */
export async function addTask(data, member, values = {}) {
  const task = newTask({
    id: randomUUID(),
    leadId: null,
    title: 'Send the cost sheet',
    assigneeId: member.id,
    createdById: member.id,
    dueAt: Date.now() + 3 * DAY,
    ...values,
  });
  await data.tasks.doc(task.id).set(task);
  return task;
}
