import {
  isAccountWide,
  type AccountProblem,
  type Problem,
} from '../../../../domain/integrations/connection';
import type { Language } from '../../../../domain/model/member';
import { DAY } from '../../../../domain/time';
import type { StepFailure, StepHold } from '../../sequences/channel';
import { SERVICE_RETRIED_AFTER } from '../../sequences/holds';
import type { ServiceFailure } from '../ServiceFailure';

/** The person has switched off this business's marketing messages. */
export const STOPPED_BY_PERSON = 131050;

type Cause =
  | Exclude<Problem, AccountProblem>
  | 'account'
  | 'undeliverable'
  | 'capped'
  | 'stopped'
  | 'badTemplate';

const CAUSE_CODES: [Cause, number[]][] = [
  ['undeliverable', [131026]],
  ['capped', [131049]],
  ['stopped', [STOPPED_BY_PERSON]],
  ['badTemplate', [132000, 132001, 132005, 132012, 132015, 132016]],
];

const FINAL_CAUSES: Cause[] = ['undeliverable', 'stopped', 'badTemplate', 'refused'];

const WORDS: Record<Language, Record<Cause, string>> = {
  en: {
    account: 'WhatsApp Business needs an Admin’s attention. The step will be tried again',
    rateLimited: 'WhatsApp asked us to slow down',
    unreachable: 'WhatsApp was not available',
    refused: 'WhatsApp refused the message',
    undeliverable: 'This number cannot get WhatsApp messages',
    capped: 'WhatsApp is limiting marketing messages to this person',
    stopped: 'They have stopped your marketing messages',
    badTemplate: 'The template was changed, paused or removed. Choose it again in the sequence',
  },
  hi: {
    account: 'WhatsApp Business पर एडमिन को ध्यान देना होगा। यह स्टेप फिर भेजा जाएगा',
    rateLimited: 'WhatsApp ने धीरे भेजने को कहा',
    unreachable: 'WhatsApp उपलब्ध नहीं था',
    refused: 'WhatsApp ने संदेश नहीं लिया',
    undeliverable: 'इस नंबर पर WhatsApp संदेश नहीं जा सकते',
    capped: 'WhatsApp ने इस व्यक्ति के लिए मार्केटिंग संदेश सीमित किए हैं',
    stopped: 'उन्होंने आपके मार्केटिंग संदेश बंद कर दिए हैं',
    badTemplate: 'टेम्पलेट बदला, रोका या हटाया गया है। सीक्वेंस में इसे फिर से चुनें',
  },
};

/** What Meta's answer to a send means for its step. */
export function asSetback(
  { problem, code }: ServiceFailure,
  language: Language,
): StepFailure | StepHold {
  const detailOf = (cause: Cause) =>
    code === undefined ? WORDS[language][cause] : `${WORDS[language][cause]} (${code})`;
  if (isAccountWide(problem))
    return {
      kind: 'held',
      by: 'whatsAppDown',
      wait: SERVICE_RETRIED_AFTER,
      detail: detailOf('account'),
    };

  const cause = CAUSE_CODES.find(([, codes]) => codes.includes(Number(code)))?.[0] ?? problem;
  return {
    kind: 'failed',
    detail: detailOf(cause),
    isFinal: FINAL_CAUSES.includes(cause),
    leastWait: cause === 'capped' ? DAY : 0,
  };
}

/** The same for news by webhook. Each such try shows on the timeline, so a lasting hold makes one a day. */
export function asLateSetback(failure: ServiceFailure, language: Language): StepFailure | StepHold {
  const setback = asSetback(failure, language);
  return setback.kind === 'held' && !failure.isPassing ? { ...setback, wait: DAY } : setback;
}
