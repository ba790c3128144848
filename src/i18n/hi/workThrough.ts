import type { workThrough as english } from '../en/workThrough';
import type { Translation } from '../Translation';

export const workThrough: Translation<typeof english> = {
  position: '{{total, number}} में से लीड {{position, number}}',
  lately: 'हाल की गतिविधि',
  noPhone: 'इस लीड का फ़ोन नंबर नहीं है। इसे खोलकर किसी और तरह संपर्क करें, या अभी छोड़ दें।',
  skip: 'अभी छोड़ें',
  next: 'अगली लीड',
  callAgain: 'फिर कॉल करें',
  allDone: 'आज का काम पूरा हुआ',
  endOfList: 'सूची पूरी हुई',
  tally: '{{called, number}} को कॉल किया, {{skipped, number}} को छोड़ा',
  returnToSkipped: 'छोड़ी हुई लीड निपटाएँ',
  backHome: 'होम पर लौटें',
};
