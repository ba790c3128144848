import type { quickMessages as english } from '../en/quickMessages';
import type { Translation } from '../Translation';

export const quickMessages: Translation<typeof english> = {};
