import type { ScreensOf } from '../../navigation/ScreensOf';

export type TasksRoutes = {
  TaskForm: { taskId?: string; leadId?: string } | undefined;
};

export const tasksScreens: ScreensOf<TasksRoutes> = {};
