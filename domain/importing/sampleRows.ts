import type { Language } from '../model/member';
import { FILE_LABELS } from './fields';

const FIELDS = [
  'name',
  'phone',
  'email',
  'source',
  'city',
  'dealValue',
  'expectedCloseDate',
  'tags',
  'notes',
] as const;

const EXAMPLES: Record<Language, string[][]> = {
  en: [
    [
      'Asha Kulkarni',
      '98765 43210',
      'asha@example.com',
      'Referral',
      'Pune',
      '45 L',
      '31/03/2027',
      '2 BHK, Loan',
      'Call after 6 pm',
    ],
    ['Imran Shaikh', '', 'imran@example.com', 'Website', 'Nashik', '1,50,000', '', '', ''],
  ],
  hi: [
    [
      'आशा कुलकर्णी',
      '98765 43210',
      'asha@example.com',
      'Referral',
      'पुणे',
      '45 लाख',
      '31/03/2027',
      '2 BHK, लोन',
      'शाम 6 बजे के बाद फ़ोन करें',
    ],
    ['इमरान शेख', '', 'imran@example.com', 'Website', 'नाशिक', '1,50,000', '', '', ''],
  ],
};

/** A header and two leads, for someone starting a sheet from nothing. */
export function sampleRows(language: Language): string[][] {
  return [FIELDS.map(field => FILE_LABELS[language][field]), ...EXAMPLES[language]];
}
