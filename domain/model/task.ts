/** firestore.rules holds tasks to the same limits. */
export const MAX_TASK_TITLE = 200;
export const MAX_TASK_PLACE = 300;

export const TASK_KINDS = ['todo', 'call', 'meeting', 'visit'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export interface Task {
  id: string;
  leadId: string | null;
  kind: TaskKind;
  title: string;
  place: string | null;
  assigneeId: string;
  /** Null for a task that a stage trigger made. */
  createdById: string | null;
  dueAt: number;
  done: boolean;
  doneAt: number | null;
  /** Rises by one with each op that edits or reassigns it. */
  revision: number;
}

type NewTask = Omit<Task, 'kind' | 'place' | 'done' | 'doneAt' | 'revision'> &
  Partial<Pick<Task, 'kind' | 'place'>>;

export function newTask(task: NewTask): Task {
  return { kind: 'todo', place: null, done: false, doneAt: null, revision: 1, ...task };
}

export function revisedTask(task: Task, changes: Partial<Task>): Task {
  return { ...task, ...changes, revision: task.revision + 1 };
}
