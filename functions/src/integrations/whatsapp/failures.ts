import type { Problem } from '../../../../domain/integrations/connection';
import type { Language } from '../../../../domain/model/member';
import { DAY } from '../../../../domain/time';
import type { StepFailure } from '../../sequences/channel';
import type { ServiceFailure } from '../ServiceFailure';

/** The person has switched off this business's marketing messages. */
export const STOPPED_BY_PERSON = 131050;

type Cause = Problem | 'undeliverable' | 'capped' | 'stopped' | 'badTemplate' | 'noTemplate';

const CAUSE_CODES: [Cause, number[]][] = [
  ['undeliverable', [131026]],
  ['capped', [131049]],
  ['stopped', [STOPPED_BY_PERSON]],
  ['badTemplate', [132000, 132001, 132005, 132012, 132015, 132016]],
];

const FINAL_CAUSES: Cause[] = ['undeliverable', 'stopped', 'badTemplate', 'refused'];

const WORDS: Record<Language, Record<Cause, string>> = {
  en: {
    revoked: 'WhatsApp Business needs reconnecting',
    restricted: 'Meta has restricted the WhatsApp account',
    rateLimited: 'WhatsApp asked us to slow down',
    unreachable: 'WhatsApp was not available',
    refused: 'WhatsApp refused the message',
    undeliverable: 'This number cannot get WhatsApp messages',
    capped: 'WhatsApp is limiting marketing messages to this person',
    stopped: 'They have stopped your marketing messages',
    badTemplate: 'The template was changed, paused or removed. Choose it again in the sequence',
    noTemplate: 'This step has no WhatsApp template. Choose one in the sequence',
  },
  hi: {
    revoked: 'WhatsApp Business को फिर से जोड़ना होगा',
    restricted: 'Meta ने WhatsApp खाते पर रोक लगाई है',
    rateLimited: 'WhatsApp ने धीरे भेजने को कहा',
    unreachable: 'WhatsApp उपलब्ध नहीं था',
    refused: 'WhatsApp ने संदेश नहीं लिया',
    undeliverable: 'इस नंबर पर WhatsApp संदेश नहीं जा सकते',
    capped: 'WhatsApp ने इस व्यक्ति के लिए मार्केटिंग संदेश सीमित किए हैं',
    stopped: 'उन्होंने आपके मार्केटिंग संदेश बंद कर दिए हैं',
    badTemplate: 'टेम्पलेट बदला, रोका या हटाया गया है। सीक्वेंस में इसे फिर से चुनें',
    noTemplate: 'इस स्टेप में WhatsApp टेम्पलेट नहीं है। सीक्वेंस में एक चुनें',
  },
};

/** What Meta's error means for a step, whether it came at once or later by webhook. */
export function asStepFailure({ problem, code }: ServiceFailure, language: Language): StepFailure {
  const cause = CAUSE_CODES.find(([, codes]) => codes.includes(Number(code)))?.[0] ?? problem;
  const words = WORDS[language][cause];
  return {
    kind: 'failed',
    detail: code === undefined ? words : `${words} (${code})`,
    isFinal: FINAL_CAUSES.includes(cause),
    leastWait: cause === 'capped' ? DAY : 0,
  };
}

/** For a step written before WhatsApp was connected. It is tried again, in case an Admin has chosen one by then. */
export function lackOfTemplate(language: Language): StepFailure {
  return { kind: 'failed', detail: WORDS[language].noTemplate, isFinal: false };
}
