import type { contacting as english } from '../en/contacting';
import type { Translation } from '../Translation';

export const contacting: Translation<typeof english> = {};
