import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  title: 'सिंक',
  syncNow: 'अभी सिंक करें',
  offline: 'ऑफ़लाइन',
  stalled: 'सर्वर से जवाब नहीं',
  connecting: 'आपका वर्कस्पेस खुल रहा है…',
  fetchingLeads: 'आपकी लीड डाउनलोड हो रही हैं…',
  downloaded: 'अभी {{total, number}} में से सिर्फ़ {{received, number}} लीड डाउनलोड हुई हैं',
  waitingCount_one: '{{count, number}} बदलाव भेजना बाकी',
  waitingCount_other: '{{count, number}} बदलाव भेजने बाकी',
  refusedCount_one: '{{count, number}} बदलाव सेव नहीं हुआ',
  refusedCount_other: '{{count, number}} बदलाव सेव नहीं हुए',
  conflictCount_one: '{{count, number}} चीज़ कहीं और बदली गई',
  conflictCount_other: '{{count, number}} चीज़ें कहीं और बदली गईं',
  conditions: {
    offline: {
      title: 'आप ऑफ़लाइन हैं',
      detail: 'काम जारी रखें। आपके बदलाव इस फ़ोन में सुरक्षित हैं और इंटरनेट आने पर भेज दिए जाएँगे।',
    },
    stalled: {
      title: 'सर्वर से जवाब नहीं',
      detail: 'आपके बदलाव इस फ़ोन में सुरक्षित हैं, और हम कोशिश करते रहेंगे।',
    },
    working: { title: 'सिंक हो रहा है…', detail: 'इस बीच आप काम जारी रख सकते हैं।' },
    current: { title: 'सब सिंक हो चुका है', detail: 'कोई बदलाव भेजना बाकी नहीं है।' },
  },
  ops: {
    createLead: 'नई लीड',
    editLead: 'लीड में बदलाव',
    moveLead: 'चरण में बदलाव',
    reassignLead: 'नया ज़िम्मेदार',
    deleteLead: 'लीड हटाना',
    logActivity: 'गतिविधि',
    editActivity: 'गतिविधि का ब्योरा',
    createTask: 'नया काम',
    editTask: 'काम में बदलाव',
    deleteTask: 'काम हटाना',
  },
  fields: {
    summary: 'नोट',
    outcome: 'नतीजा',
    durationMin: 'मिनट',
    title: 'काम',
    dueAt: 'कब तक',
    done: 'पूरा हुआ',
    other: 'ब्योरा',
  },
  notSaved: 'सेव नहीं हुआ: {{what}}',
  discard: {
    title: 'यह बदलाव छोड़ दें?',
    change: 'यह सिर्फ़ इस फ़ोन में है और वापस नहीं आ सकेगा।',
    lead: 'यह लीड और इस पर किया गया सारा काम सिर्फ़ इस फ़ोन में है और वापस नहीं आ सकेगा।',
  },
  conflict: {
    title: 'कहीं और बदला गया',
    kept: 'रखा गया: {{value}}',
    yours: 'आपका: {{value}}',
    dismiss: 'ठीक है',
  },
  signOut: {
    action: 'साइन आउट',
    anyway: 'फिर भी साइन आउट करें',
    title: 'साइन आउट करें?',
    message: 'आपकी लीड इस फ़ोन से हट जाएँगी। सर्वर पर वे सुरक्षित रहेंगी।',
    unsent_one: '{{count, number}} बदलाव सर्वर तक नहीं पहुँचा है। अभी साइन आउट करने पर वह खो जाएगा।',
    unsent_other: '{{count, number}} बदलाव सर्वर तक नहीं पहुँचे हैं। अभी साइन आउट करने पर वे खो जाएँगे।',
  },
  unreadable: {
    title: 'इस फ़ोन से आपकी लीड पढ़ी नहीं जा सकीं',
    message:
      'कुछ भी मिटा नहीं है। फिर कोशिश करें, या लीड दोबारा डाउनलोड करें। न भेजे गए बदलाव दोनों हाल में सुरक्षित रहेंगे।',
    downloadAgain: 'दोबारा डाउनलोड करें',
  },
  scope: {
    title: 'इस फ़ोन की लीड',
    explanation:
      'एक फ़ोन में {{limit, number}} तक लीड रहती हैं। चुनें कि किनकी लीड रखनी हैं। आप इसे कभी भी बदल सकते हैं।',
    everyone: 'सभी',
    total: 'अधिकतम {{limit, number}} में से {{total, number}} लीड',
    tooMany: '{{total, number}} लीड, {{limit, number}} से ज़्यादा हैं। कम लोग चुनें।',
    carry: 'ये लीड फ़ोन में रखें',
    note: 'सिर्फ़ {{names}} की लीड',
    namesAndOthers_one: '{{names}} और {{count, number}} अन्य',
    namesAndOthers_other: '{{names}} और {{count, number}} अन्य',
  },
};
