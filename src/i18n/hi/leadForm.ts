import type { leadForm as english } from '../en/leadForm';
import type { Translation } from '../Translation';

export const leadForm: Translation<typeof english> = {
  newTitle: 'नई लीड',
  editTitle: 'लीड बदलें',
  added: 'लीड जुड़ गई',
  cards: { contact: 'व्यक्ति', deal: 'डील', followUp: 'फ़ॉलो-अप', custom: 'और जानकारी' },
  nameHint: 'सिर्फ़ नाम ज़रूरी है।',
  tagsHint: 'बीच में कॉमा लगाएँ: निवेशक, लोन चाहिए',
  assignAutomatically: 'अपने-आप सौंपें',
  automaticHint: 'लीड बाँटने के नियम ज़िम्मेदार चुनेंगे। कोई नियम न लगे, तो लीड एडमिन को मिलेगी।',
  errors: {
    phone: '10 अंकों का नंबर लिखें, या + और देश के कोड से शुरू करें।',
    email: 'name@example.com जैसा पता लिखें।',
    amount: 'रकम लिखें, जैसे 450000।',
    number: 'संख्या लिखें, जैसे 1500।',
    tags: 'ज़्यादा से ज़्यादा {{most}} टैग लिखें, हर टैग {{longest}} अक्षर तक का।',
  },
  lost: {
    title: 'इसे {{stage}} में भी ले जाएँ?',
    message: 'जब तक डील अपने चरण में है, वह आपके आँकड़ों में गिनी जाएगी।',
    move: '{{stage}} में ले जाएँ',
    stay: 'चरण वही रखें',
    statusHint: 'स्थिति बदलने के लिए पहले डील को इस चरण से निकालें।',
  },
  duplicate: {
    title: 'शायद यह लीड पहले से है',
    message_one: 'इस फ़ोन या ईमेल वाली एक लीड पहले से है।',
    message_other: 'इस फ़ोन या ईमेल वाली {{count}} लीड पहले से हैं।',
    hint: '{{name}} का भी यही फ़ोन या ईमेल है।',
    hiddenHint: '{{name}} के पास इस फ़ोन या ईमेल वाली लीड पहले से है।',
    hidden: 'आप यह लीड नहीं देख सकते। इसके बारे में उनसे पूछें।',
    notCarried: 'वह लीड इस फ़ोन पर नहीं है, इसलिए यहाँ नहीं खुल सकती।',
    open: 'मौजूदा लीड खोलें',
    merge: 'मिलाएँ',
    saveAnyway: 'फिर भी सेव करें',
    mergeHint:
      'मिलाने पर मौजूदा लीड की खाली जानकारी भर जाती है और अलग जानकारी नोट में जाती है। उसका ज़िम्मेदार, चरण और इतिहास वही रहता है।',
    merged: '{{name}} में मिला दी गई',
    noteHeading: 'दोबारा भरी गई लीड से मिलाया गया:',
  },
};
