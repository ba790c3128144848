import type { tasks as english } from '../en/tasks';
import type { Translation } from '../Translation';

export const tasks: Translation<typeof english> = {
  add: 'काम जोड़ें',
  editNamed: 'काम बदलें: {{title}}',
  lists: { mine: 'मेरे काम', given: 'दूसरों को दिए' },
  groups: {
    overdue: 'बकाया · {{count, number}}',
    today: 'आज · {{count, number}}',
    upcoming: 'आने वाले · {{count, number}}',
  },
  givenTo: '{{name}} के लिए',
  doneOn: 'पूरा हुआ · {{day}}',
  justDone: 'पूरा हुआ: {{title}}',
  undo: 'वापस लें',
  empty: {
    mine: { title: 'कोई काम बाकी नहीं', message: 'काम जोड़ें। समय होने पर आपको याद दिलाया जाएगा।' },
    given: {
      title: 'दूसरों के पास कुछ बाकी नहीं',
      message: 'आपका दिया काम पूरा होने तक यहाँ दिखता है।',
    },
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
