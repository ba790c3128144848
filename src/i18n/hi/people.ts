import type { people as english } from '../en/people';
import type { Translation } from '../Translation';

export const people: Translation<typeof english> = {
  note: 'नोट',
};
