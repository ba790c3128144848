import type { setup as english } from '../en/setup';
import type { Translation } from '../Translation';

export const setup: Translation<typeof english> = {};
