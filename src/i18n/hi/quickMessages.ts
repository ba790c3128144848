import type { quickMessages as english } from '../en/quickMessages';
import type { Translation } from '../Translation';

export const quickMessages: Translation<typeof english> = {
  choose: 'संदेश चुनें',
  writeOwn: 'खुद लिखें',
  optedOut: 'इस लीड ने संदेश भेजने से मना किया है।',
};
