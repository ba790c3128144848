import type { leads as english } from '../en/leads';
import type { Translation } from '../Translation';

export const leads: Translation<typeof english> = {};
