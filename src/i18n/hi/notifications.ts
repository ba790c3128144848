import type { notifications as english } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof english> = {};
