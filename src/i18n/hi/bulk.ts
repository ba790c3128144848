import type { bulk as english } from '../en/bulk';
import type { Translation } from '../Translation';

export const bulk: Translation<typeof english> = {
  selected: '{{count, number}} चुनीं',
  stopSelecting: 'चुनना बंद करें',
};
