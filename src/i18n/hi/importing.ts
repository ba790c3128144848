import type { importing as english } from '../en/importing';
import type { Translation } from '../Translation';

export const importing: Translation<typeof english> = {};
