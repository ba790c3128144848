import type { Language } from '../model/member';
import type { LeadStatus, StandardField } from './schema';

/** Shared with the server, which writes them into notes. Screens reach them through `src/i18n`. */
export const FIELD_LABELS: Record<Language, Record<StandardField, string>> = {
  en: {
    name: 'Name',
    phone: 'Phone',
    secondPhone: 'Second phone',
    email: 'Email',
    company: 'Company',
    address: 'Address',
    source: 'Source',
    city: 'City',
    area: 'Area',
    status: 'Status',
    score: 'Score',
    dealName: 'Deal name',
    dealValue: 'Deal value',
    expectedCloseDate: 'Expected close date',
    nextFollowUpAt: 'Next follow-up',
    tags: 'Tags',
  },
  hi: {
    name: 'नाम',
    phone: 'फ़ोन',
    secondPhone: 'दूसरा फ़ोन',
    email: 'ईमेल',
    company: 'कंपनी',
    address: 'पता',
    source: 'स्रोत',
    city: 'शहर',
    area: 'इलाका',
    status: 'स्थिति',
    score: 'स्कोर',
    dealName: 'डील का नाम',
    dealValue: 'डील की रकम',
    expectedCloseDate: 'डील की संभावित तारीख',
    nextFollowUpAt: 'अगला फ़ॉलो-अप',
    tags: 'टैग',
  },
};

export const STATUS_LABELS: Record<Language, Record<LeadStatus, string>> = {
  en: { new: 'New', hot: 'Hot', warm: 'Warm', cold: 'Cold', lost: 'Lost' },
  hi: { new: 'नई', hot: 'हॉट', warm: 'वॉर्म', cold: 'कोल्ड', lost: 'खोई' },
};
