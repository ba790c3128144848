import type { routing as english } from '../en/routing';
import type { Translation } from '../Translation';

export const routing: Translation<typeof english> = {};
