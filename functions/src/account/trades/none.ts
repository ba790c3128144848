import { LOST_REASONS } from '../../../../domain/leads/lostReasons';
import type { Preset } from './Preset';

export const none: Preset = {
  stages: [
    { id: 'contact', name: ['Contact', 'संपर्क'] },
    { id: 'demo', name: ['Demo', 'डेमो'] },
    { id: 'negotiation', name: ['Negotiation', 'मोलभाव'] },
    { id: 'won', name: ['Won', 'जीती'], kind: 'won' },
    { id: 'lost', name: ['Lost', 'खोई'], kind: 'lost' },
  ],
  sources: [
    ['Referral', 'रेफ़रल'],
    ['Website', 'वेबसाइट'],
    'Facebook',
    'Instagram',
    'WhatsApp',
    ['Walk-in', 'वॉक-इन'],
    ['Cold call', 'कोल्ड कॉल'],
  ],
  fields: [],
  lostReasons: [...LOST_REASONS],
  messages: [],
};
