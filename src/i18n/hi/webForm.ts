import type { webForm as english } from '../en/webForm';
import type { Translation } from '../Translation';

export const webForm: Translation<typeof english> = {};
