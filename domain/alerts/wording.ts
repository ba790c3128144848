import type { Language } from '../model/member';
import type { AlertContent, AlertKind, AlertParams, AlertText, WordingOf } from './alert';
import { AUTOMATION_ALERT_WORDING } from './automation';
import { LEAD_ALERT_WORDING } from './leadWording';
import { TEAM_ALERT_WORDING } from './teamWording';

const WORDING: Record<Language, WordingOf<AlertParams>> = {
  en: { ...LEAD_ALERT_WORDING.en, ...TEAM_ALERT_WORDING.en, ...AUTOMATION_ALERT_WORDING.en },
  hi: { ...LEAD_ALERT_WORDING.hi, ...TEAM_ALERT_WORDING.hi, ...AUTOMATION_ALERT_WORDING.hi },
};

/** The same words serve the inbox, pushes, reminders and mail. */
export function alertText<Kind extends AlertKind>(
  alert: AlertContent<Kind>,
  language: Language,
): AlertText {
  return WORDING[language][alert.kind](alert.params);
}
