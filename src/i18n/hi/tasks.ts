import type { tasks as english } from '../en/tasks';
import type { Translation } from '../Translation';

export const tasks: Translation<typeof english> = {
  add: 'काम जोड़ें',
  editNamed: 'काम बदलें: {{title}}',
lists: { mine: 'मेरे काम', given: 'दूसरों को दिए', team: 'टीम', done: 'पूरे हुए' },
kinds: { todo: 'काम', call: 'कॉल', meeting: 'मीटिंग', visit: 'विज़िट' },
  groups: {
    overdue: 'बकाया · {{count, number}}',
    today: 'आज · {{count, number}}',
    upcoming: 'आने वाले · {{count, number}}',
done: 'हाल में पूरे हुए · {{count, number}}',
  },
  givenTo: '{{name}} के लिए',
givenBy: '{{name}} ने दिया',
  doneOn: 'पूरा हुआ · {{day}}',
  justDone: 'पूरा हुआ: {{title}}',
reopened: 'फिर खोला: {{title}}', markDone: 'पूरा हुआ मानें', openLead: 'लीड खोलें', gone: 'यह काम हटा दिया गया है, या किसी और को दे दिया गया है', restWhenOnline: 'दूसरे फ़ोन पर पूरे हुए काम इंटरनेट आने पर दिखेंगे।',
book: {
visit: 'विज़िट तय करें', meeting: 'मीटिंग तय करें', day: 'दिन', time: 'समय', noTime: 'समय चुनें।', confirm: 'तय करें', booked: { visit: 'विज़िट तय हुई: {{when}}', meeting: 'मीटिंग तय हुई: {{when}}' } },
  empty: {
    mine: { title: 'कोई काम बाकी नहीं', message: 'काम जोड़ें। समय होने पर आपको याद दिलाया जाएगा।' },
    given: {
      title: 'दूसरों के पास कुछ बाकी नहीं',
      message: 'आपका दिया काम पूरा होने तक यहाँ दिखता है।',
    },
done: { title: 'अभी कोई काम पूरा नहीं हुआ', message: 'पूरा किया काम यहाँ दिखता है, और फिर खोला जा सकता है।' },
    lead: { title: 'अभी कोई काम नहीं', message: 'इस डील को आगे बढ़ाने के लिए जो करना है, उसे जोड़ें।' },
  },
  form: {
    addTitle: 'नया काम',
    editTitle: 'काम बदलें',
    title: 'काम',
    titleExample: 'जैसे कॉस्ट शीट भेजें',
    dueAt: 'कब तक',
    lead: 'लीड',
    assignee: 'किसे सौंपें',
    cannotSeeLead: '{{name}} को यह काम दिखेगा, पर इसकी लीड नहीं।',
    given: 'काम {{name}} को सौंप दिया',
    delete: 'काम हटाएँ',
    deleteQuestion: 'यह काम हटाएँ?',
    deleteWarning: '“{{title}}” और इसका रिमाइंडर हमेशा के लिए हट जाएँगे।',
  },
};
