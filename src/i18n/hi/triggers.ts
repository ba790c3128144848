import type { triggers as english } from '../en/triggers';
import type { Translation } from '../Translation';

export const triggers: Translation<typeof english> = {};
