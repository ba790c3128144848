import type { Language } from '../model/member';

/** The alerts that sequences, triggers, webhooks and integrations raise. */
export interface AutomationAlertParams {
  stageReached: { leadName: string; stageName: string };
  leadReplied: { leadName: string };
  /** `hasMore` says that it failed for other leads of theirs too. */
  sequenceFailed: { leadName: string; sequenceName: string; hasMore?: boolean };
  sequenceNeedsTemplate: { sequenceName: string };
  /** `detail` is the mail server's status, such as `SMTP 550 5.4.5`. */
  mailHeld: { detail: string };
  webhookDisabled: { host: string };
  webhookFailing: { host: string };
  integrationError: { service: string };
}

type Kind = keyof AutomationAlertParams;

/** Where each alert that names no lead is put right. */
export const AUTOMATION_ALERT_SCREENS = {
  sequenceNeedsTemplate: 'Sequences',
  mailHeld: 'Sequences',
  webhookDisabled: 'Webhooks',
  webhookFailing: 'Webhooks',
  integrationError: 'Integrations',
} as const satisfies Partial<Record<Kind, string>>;

type Wording = {
  [K in Kind]: (params: AutomationAlertParams[K]) => { title: string; body: string };
};

const en: Wording = {
  stageReached: p => ({
    title: `${p.leadName} reached ${p.stageName}`,
    body: 'Open the lead to see what is next.',
  }),
  leadReplied: p => ({ title: `${p.leadName} replied`, body: 'The message is on their timeline.' }),
  sequenceFailed: p => ({
    title: `A sequence failed for ${p.leadName}${p.hasMore ? ' and others' : ''}`,
    body: `A message of “${p.sequenceName}” could not be sent. Open the lead to resume it.`,
  }),
  sequenceNeedsTemplate: p => ({
    title: `“${p.sequenceName}” needs a WhatsApp template`,
    body: 'Its leads are waiting. Choose one under Settings, Sequences.',
  }),
  mailHeld: p => ({
    title: 'Sequence emails are waiting',
    body: `The mail server is not taking mail (${p.detail}). They go once it does. If this lasts, tell whoever runs your DealDori server.`,
  }),
  webhookDisabled: p => ({
    title: 'A webhook was switched off',
    body: `${p.host} no longer takes deliveries.`,
  }),
  webhookFailing: p => ({
    title: 'A webhook is failing',
    body: `${p.host} did not take a delivery in ten tries. Resend it under Settings, Webhooks.`,
  }),
  integrationError: p => ({
    title: `${p.service} needs attention`,
    body: 'See what to do under Settings, Integrations.',
  }),
};

const hi: Wording = {
  stageReached: p => ({
    title: `${p.leadName} अब ${p.stageName} में`,
    body: 'आगे का काम देखने के लिए लीड खोलें।',
  }),
  leadReplied: p => ({ title: `${p.leadName} ने जवाब दिया`, body: 'संदेश उनकी टाइमलाइन में है।' }),
  sequenceFailed: p => ({
    title: `${p.leadName}${p.hasMore ? ' और दूसरी लीड' : ''} का सीक्वेंस विफल रहा`,
    body: `“${p.sequenceName}” का एक संदेश भेजा नहीं जा सका। आगे चलाने के लिए लीड खोलें।`,
  }),
  sequenceNeedsTemplate: p => ({
    title: `“${p.sequenceName}” को WhatsApp टेम्पलेट चाहिए`,
    body: 'इसकी लीड इंतज़ार में हैं। सेटिंग में सीक्वेंस खोलकर टेम्पलेट चुनें।',
  }),
  mailHeld: p => ({
    title: 'सीक्वेंस के ईमेल रुके हुए हैं',
    body: `मेल सर्वर मेल नहीं ले रहा (${p.detail})। उसके लेते ही ये चले जाएँगे। ऐसा चलता रहे, तो अपना DealDori सर्वर चलाने वाले को बताएँ।`,
  }),
  webhookDisabled: p => ({
    title: 'एक वेबहुक बंद कर दिया गया',
    body: `${p.host} अब डिलीवरी नहीं ले रहा।`,
  }),
  webhookFailing: p => ({
    title: 'एक वेबहुक विफल हो रहा है',
    body: `${p.host} ने दस कोशिशों में भी डिलीवरी नहीं ली। सेटिंग में वेबहुक खोलकर इसे फिर भेजें।`,
  }),
  integrationError: p => ({
    title: `${p.service} पर ध्यान दें`,
    body: 'क्या करना है, यह सेटिंग में इंटीग्रेशन खोलकर देखें।',
  }),
};

export const AUTOMATION_ALERT_WORDING: Record<Language, Wording> = { en, hi };
