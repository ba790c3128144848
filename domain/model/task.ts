/** firestore.rules holds tasks to the same limit. */
export const MAX_TASK_TITLE = 200;

export interface Task {
  id: string;
  leadId: string | null;
  title: string;
  assigneeId: string;
  /** Null for a task that a stage trigger made. */
  createdById: string | null;
  dueAt: number;
  done: boolean;
  doneAt: number | null;
}
