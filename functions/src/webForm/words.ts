import type { Language } from '../../../domain/model/member';

const en = {
  invitation: 'Leave your details and we will get in touch.',
  optional: '(optional)',
  consent: (business: string) =>
    `By sending this, I agree that ${business} may keep these details and contact me by phone, WhatsApp or email. I can opt out at any time.`,
  consentLabel: 'Consent',
  privacy: 'Privacy notice',
  send: 'Send enquiry',
  thanks: 'Thank you',
  received: (business: string) => `${business} has your enquiry and will be in touch soon.`,
  sorry: 'Sorry',
  faults: {
    badFields: 'Your enquiry is not sent yet. Check the marked fields.',
    unknownForm: 'This form is not available. Ask the business for its new link.',
    wrongMethod: 'This address takes only GET and POST.',
    tooLarge: 'That was too much to send. Go back and shorten it.',
    wrongType: 'Send the fields as application/x-www-form-urlencoded or application/json.',
    flood: 'Too many enquiries are arriving just now. Send yours again in ten minutes.',
    unavailable: 'Something went wrong on our side. Send your enquiry again.',
  },
  causes: {
    missing: 'Enter your name.',
    noContact: 'Enter a phone number or an email address.',
    tooLong: 'This is too long.',
    invalid: 'This does not look right.',
  },
  /** In place of `causes.invalid`, by field. */
  advice: {
    phone:
      'Enter a phone number such as 9876543210. Outside India, start with + and the country code.',
    email: 'Enter an email address such as name@example.com.',
  } as Partial<Record<string, string>>,
};

const hi: typeof en = {
  invitation: 'अपनी जानकारी दें, हम आपसे संपर्क करेंगे।',
  optional: '(ज़रूरी नहीं)',
  consent: business =>
    `इसे भेजने के साथ मेरी सहमति है कि ${business} यह जानकारी रखे और मुझसे फ़ोन, WhatsApp या ईमेल पर संपर्क करे। यह सहमति कभी भी वापस ली जा सकती है।`,
  consentLabel: 'सहमति',
  privacy: 'निजता सूचना',
  send: 'पूछताछ भेजें',
  thanks: 'धन्यवाद',
  received: business => `${business} को आपकी पूछताछ मिल गई है। जल्द ही आपसे संपर्क किया जाएगा।`,
  sorry: 'माफ़ कीजिए',
  faults: {
    badFields: 'आपकी पूछताछ अभी भेजी नहीं गई। लाल निशान वाली जानकारी जाँचें।',
    unknownForm: 'यह फ़ॉर्म उपलब्ध नहीं है। कारोबार से नया लिंक माँगें।',
    wrongMethod: 'यह पता सिर्फ़ GET और POST लेता है।',
    tooLarge: 'यह भेजने के लिए बहुत बड़ा है। वापस जाकर इसे छोटा करें।',
    wrongType: 'जानकारी application/x-www-form-urlencoded या application/json में भेजें।',
    flood: 'अभी बहुत ज़्यादा पूछताछ आ रही हैं। दस मिनट बाद फिर भेजें।',
    unavailable: 'हमारी ओर से कुछ गड़बड़ हुई। अपनी पूछताछ फिर भेजें।',
  },
  causes: {
    missing: 'अपना नाम लिखें।',
    noContact: 'फ़ोन नंबर या ईमेल पता लिखें।',
    tooLong: 'यह बहुत लंबा है।',
    invalid: 'यह सही नहीं लग रहा।',
  },
  advice: {
    phone: 'फ़ोन नंबर लिखें, जैसे 9876543210। भारत के बाहर का हो, तो + और देश के कोड से शुरू करें।',
    email: 'ईमेल पता लिखें, जैसे name@example.com।',
  },
};

export const FORM_WORDS: Record<Language, typeof en> = { en, hi };

export type FormFault = keyof typeof en.faults;
