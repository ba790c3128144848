import type { Language } from '../model/member';

const DEVANAGARI = /[\u0900-\u097f]/;

/** A lead has no language of its own, so what the server adds to a message follows the message. */
export function languageOf(template: string): Language {
  return DEVANAGARI.test(template) ? 'hi' : 'en';
}

const en = {
  mailFooter: (company: string) => `To get no more of these messages from ${company}, unsubscribe:`,
  noSuchMailbox: 'There is no such email address',
  notAccepted: 'The mail server did not take it',
  hasGaps: (fields: string) =>
    `The message would have a gap. Fill in ${fields} on the lead, or give it a fallback in the sequence`,
  unconfirmed: 'Sending was interrupted. It may have arrived, so it was not sent again.',
  unsubscribe: {
    ask: {
      title: 'Unsubscribe?',
      text: (company: string) => `${company} will stop sending you automatic messages.`,
      button: 'Unsubscribe',
    },
    done: {
      title: 'You are unsubscribed',
      text: (company: string) => `${company} will send you no more automatic messages.`,
    },
    badLink: {
      title: 'This link does not work',
      text: 'Open the whole link from the email, or reply to it and ask the sender to stop.',
    },
  },
  resubscribeMail: {
    subject: (company: string) => `Get messages from ${company} again?`,
    text: (company: string, url: string, days: number) =>
      `This address was entered in the enquiry form of ${company}, whose automatic messages you had stopped. To get them again, confirm within ${days} days:\n${url}\n\nIf that was not you, do nothing, and they stay stopped.`,
  },
  resubscribe: {
    ask: {
      title: 'Get messages again?',
      text: (company: string) =>
        `${company} may again send automatic messages to your email, and to your phone if you stopped both together.`,
      button: 'Yes, send me messages',
    },
    done: {
      title: 'You are subscribed again',
      text: (company: string) => `Every automatic email from ${company} has a link to unsubscribe.`,
    },
    badLink: {
      title: 'This link does not work',
      text: 'It may be incomplete or out of date. Fill in the business’s form again to get a new one. We send at most one a day.',
    },
  },
};

const hi: typeof en = {
  mailFooter: company => `${company} से ऐसे संदेश नहीं चाहिए, तो यहाँ बंद करें:`,
  noSuchMailbox: 'ऐसा कोई ईमेल पता नहीं है',
  notAccepted: 'मेल सर्वर ने इसे नहीं लिया',
  hasGaps: fields => `संदेश में जगह खाली रह जाती। लीड में ${fields} भरें, या सीक्वेंस में इसका विकल्प लिखें`,
  unconfirmed: 'भेजते समय रुकावट आई। हो सकता है संदेश पहुँच गया हो, इसलिए दोबारा नहीं भेजा गया।',
  unsubscribe: {
    ask: {
      title: 'संदेश बंद करें?',
      text: company => `${company} से आपको अपने-आप आने वाले संदेश बंद हो जाएँगे।`,
      button: 'संदेश बंद करें',
    },
    done: {
      title: 'संदेश बंद कर दिए गए',
      text: company => `अब आपको ${company} से अपने-आप संदेश नहीं आएँगे।`,
    },
    badLink: {
      title: 'यह लिंक काम नहीं करता',
      text: 'ईमेल से पूरा लिंक खोलें, या उसका जवाब देकर संदेश बंद करने को कहें।',
    },
  },
  resubscribeMail: {
    subject: company => `${company} के संदेश फिर चालू करें?`,
    text: (company, url, days) =>
      `यह पता ${company} के पूछताछ फ़ॉर्म में भरा गया है, जिसके अपने-आप आने वाले संदेश आपने बंद कराए थे। उन्हें फिर पाने के लिए ${days} दिन के अंदर पुष्टि करें:\n${url}\n\nफ़ॉर्म आपने नहीं भरा, तो कुछ न करें। संदेश बंद ही रहेंगे।`,
  },
  resubscribe: {
    ask: {
      title: 'संदेश फिर चालू करें?',
      text: company =>
        `${company} से आपके ईमेल पर फिर अपने-आप संदेश आ सकेंगे, और दोनों साथ बंद कराए थे तो फ़ोन पर भी।`,
      button: 'हाँ, मुझे संदेश भेजें',
    },
    done: {
      title: 'संदेश फिर चालू हो गए',
      text: company => `${company} से अपने-आप आने वाले हर ईमेल में संदेश बंद करने का लिंक होता है।`,
    },
    badLink: {
      title: 'यह लिंक काम नहीं करता',
      text: 'यह अधूरा या पुराना हो सकता है। नया लिंक पाने के लिए कारोबार का फ़ॉर्म फिर भरें। हम दिन में एक ही लिंक भेजते हैं।',
    },
  },
};

/** What the server writes by itself: in mail, on the pages that mail links to and on a timeline. */
export const SEQUENCE_WORDING: Record<Language, typeof en> = { en, hi };
