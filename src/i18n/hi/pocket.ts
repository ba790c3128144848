import type { pocket as english } from '../en/pocket';
import type { Translation } from '../Translation';

export const pocket: Translation<typeof english> = {};
