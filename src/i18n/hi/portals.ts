import { PORTAL_NAMES } from '../../../domain/portals/address';
import type { portals as english } from '../en/portals';
import type { Translation } from '../Translation';

export const portals: Translation<typeof english> = {
  card: {
    title: 'लीड पोर्टल और Zapier',
    in: {
      title: 'पोर्टल से लीड पाएँ',
      detail: 'IndiaMART, JustDial, Google Ads, 99acres, Zapier और दूसरे।',
    },
    out: { title: 'Zapier को लीड भेजें', detail: 'Catch Hook का पता वेबहुक के रूप में जोड़ें।' },
  },
  title: 'लीड पोर्टल',
  subtitle: 'हर पोर्टल अपनी लीड अपने अलग पते पर भेजता है',
  empty: {
    title: 'अभी कोई पोर्टल नहीं',
    message: 'पोर्टल को उसका पता दें। फिर हर पूछताछ तुरंत यहाँ आएगी, सौंपी जाएगी और उसकी सूचना मिलेगी।',
  },
  add: 'पोर्टल जोड़ें',
  kinds: {
    ...PORTAL_NAMES,
    managed: '99acres, MagicBricks या कोई और',
    zapier: 'Zapier या आपका अपना सॉफ़्टवेयर',
  },
  form: {
    edit: 'पोर्टल बदलें',
    kind: 'पोर्टल',
    name: 'नाम',
    nameHint: 'जैसे “99acres पुणे”।',
    source: 'इसकी लीड का स्रोत',
    sourceHint: 'लीड सौंपने के नियम और रिपोर्ट इसी से चलते हैं।',
    create: 'इसका पता बनाएँ',
  },
  menu: '{{name}} के और विकल्प',
  lastLead: 'पिछली लीड: {{when}}',
  noLead: 'अभी कोई लीड नहीं आई',
  facts: 'स्रोत: {{source}} · पते के अंत में {{keyEnd}}',
  lastRefusal: 'पिछली नामंज़ूरी: {{when}}। {{reason}}',
  faults: {
    badFields: 'उसमें सही फ़ोन या ईमेल नहीं था।',
    tooLarge: 'वह बहुत बड़ी थी।',
    wrongType: 'वह न JSON में थी, न फ़ॉर्म में।',
    flood: 'दस मिनट में बहुत ज़्यादा लीड आईं।',
  },
  howTo: 'कैसे जोड़ें',
  connect: '{{name}} जोड़ें',
  shownOnce:
    'यह पता अभी कॉपी करें या आगे भेजें। यह दोबारा नहीं दिखेगा, और जिसके पास यह हो, वह लीड जोड़ सकता है।',
  notShown: 'पता सिर्फ़ एक बार दिखाया गया था। खो गया हो, तो पोर्टल के मेन्यू में “पता बदलें” चुनें।',
  url: 'पता',
  forward: 'पता और तरीका आगे भेजें',
  forwarded: 'कृपया {{business}} की {{name}} लीड हमारे CRM में इस पते पर भेजें:\n{{url}}\n\n{{steps}}',
  steps: {
    indiaMart:
      '1. IndiaMART में विक्रेता के रूप में साइन इन करके Lead Manager खोलें।\n2. Import/Export Leads, फिर Push API, फिर Other चुनें।\n3. पता चिपकाकर सेव करें।',
    justDial:
      '1. यह पता JustDial के अकाउंट मैनेजर को दें।\n2. वे हर लीड को उसके आम फ़ील्ड के साथ, GET या POST से, इस पते पर भेजना चालू करेंगे।\n3. वे एक टेस्ट लीड भेजेंगे। जवाब RECEIVED आएगा।',
    googleAds:
      '1. Google Ads में लीड फ़ॉर्म खोलकर उसकी webhook सेटिंग में जाएँ।\n2. Webhook URL में पता चिपकाएँ। Key में कोई भी शब्द लिखें।\n3. टेस्ट डेटा भेजकर सेव करें।',
    managed:
      '1. यह पता पोर्टल के अकाउंट मैनेजर को दें।\n2. वे हर लीड को JSON या फ़ॉर्म के रूप में इस पते पर POST करवाएँगे, जिसमें name, mobile, email, city, project, budget, remark और lead_id हों। बाकी फ़ील्ड भी रखे जाते हैं।\n3. वे एक टेस्ट लीड भेजेंगे। स्टेटस 200 का मतलब है कि वह पहुँच गई।',
    zapier:
      '1. Zap में Webhooks by Zapier ऐक्शन जोड़ें, और इवेंट POST चुनें।\n2. URL में पता चिपकाएँ।\n3. Data में name, और phone या email जोड़ें। बाकी फ़ील्ड भी रखे जाते हैं।',
  },
  replace: {
    action: 'पता बदलें',
    title: '{{name}} का पता बदलें?',
    message: 'अभी वाला पता तुरंत बंद हो जाएगा। पोर्टल को नया पता मिलने तक कोई लीड नहीं आएगी।',
  },
  remove: {
    action: 'पोर्टल हटाएँ',
    title: '{{name}} को हटाएँ?',
    message: 'इसका पता तुरंत बंद हो जाएगा। इससे आई लीड बनी रहेंगी।',
  },
  refusals: {
    addressGone: 'यह पोर्टल हटाया जा चुका है।',
    tooManyAddresses: 'एक वर्कस्पेस में {{max}} पोर्टल हो सकते हैं। पहले कोई एक हटाएँ।',
  },
};
