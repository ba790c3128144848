import type { exporting as english } from '../en/exporting';
import type { Translation } from '../Translation';

export const exporting: Translation<typeof english> = {};
