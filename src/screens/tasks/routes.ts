import type { ScreensOf } from '../../navigation/ScreensOf';
import { TaskFormScreen } from './TaskFormScreen';

export type TasksRoutes = {
  TaskForm: { taskId?: string; leadId?: string | null } | undefined;
};

export const tasksScreens: ScreensOf<TasksRoutes> = { TaskForm: TaskFormScreen };
