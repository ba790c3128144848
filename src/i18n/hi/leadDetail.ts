import type { leadDetail as english } from '../en/leadDetail';
import type { Translation } from '../Translation';

export const leadDetail: Translation<typeof english> = {};
