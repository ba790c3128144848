import type { tasks as english } from '../en/tasks';
import type { Translation } from '../Translation';

export const tasks: Translation<typeof english> = {};
