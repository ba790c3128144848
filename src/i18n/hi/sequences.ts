import type { sequences as english } from '../en/sequences';
import type { Translation } from '../Translation';

export const sequences: Translation<typeof english> = {};
