import type { leadForm as english } from '../en/leadForm';
import type { Translation } from '../Translation';

export const leadForm: Translation<typeof english> = {};
