import type { pipeline as english } from '../en/pipeline';
import type { Translation } from '../Translation';

export const pipeline: Translation<typeof english> = {};
