import type { firstSteps as english } from '../en/firstSteps';
import type { Translation } from '../Translation';

export const firstSteps: Translation<typeof english> = {};
