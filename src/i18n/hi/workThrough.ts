import type { workThrough as english } from '../en/workThrough';
import type { Translation } from '../Translation';

export const workThrough: Translation<typeof english> = {};
