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
  unconfirmed: 'Sending was interrupted. It may have arrived, so it was not sent again.',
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
};

const hi: typeof en = {
  mailFooter: company => `${company} से ऐसे संदेश नहीं चाहिए, तो यहाँ बंद करें:`,
  noSuchMailbox: 'ऐसा कोई ईमेल पता नहीं है',
  notAccepted: 'मेल सर्वर ने इसे नहीं लिया',
  unconfirmed: 'भेजते समय रुकावट आई। हो सकता है संदेश पहुँच गया हो, इसलिए दोबारा नहीं भेजा गया।',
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
};

/** What the server writes by itself: in mail, on the unsubscribe page and on a timeline. */
export const SEQUENCE_WORDING: Record<Language, typeof en> = { en, hi };
