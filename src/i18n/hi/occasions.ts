import type { occasions as english } from '../en/occasions';
import type { Translation } from '../Translation';

export const occasions: Translation<typeof english> = {};
