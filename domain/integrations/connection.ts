export const MAIL_SERVICES = ['gmail', 'outlook'] as const;
export type MailService = (typeof MAIL_SERVICES)[number];

/** These are connected by consenting in the browser, and need the deployment's keys. */
export const OAUTH_SERVICES = ['leadAds', ...MAIL_SERVICES, 'sheets'] as const;
export type OAuthService = (typeof OAUTH_SERVICES)[number];

export type Service = OAuthService | 'whatsapp';

export const SERVICE_NAMES: Record<Service, string> = {
  whatsapp: 'WhatsApp Business',
  leadAds: 'Lead Ads',
  gmail: 'Gmail',
  outlook: 'Outlook',
  sheets: 'Google Sheets',
};

/** These are the whole account's, so no other request would fare better. */
const ACCOUNT_PROBLEMS = [
  'revoked',
  'restricted',
  'noKeys',
  'badKeys',
  'notRegistered',
  'nameUnapproved',
  'marketingOff',
  'maintenance',
] as const;

export type AccountProblem = (typeof ACCOUNT_PROBLEMS)[number];

/** Why a service failed. */
export type Problem = AccountProblem | 'rateLimited' | 'unreachable' | 'refused';

export function isAccountWide(problem: Problem): problem is AccountProblem {
  return ACCOUNT_PROBLEMS.some(each => each === problem);
}

/** A connected account's status. Its token is in `secrets`, under the same id. */
export interface Connection {
  id: string;
  service: Service;
  /** The service's own id for the phone number, Page or mailbox. */
  accountId: string;
  accountName: string;
  /** Only on a member's own connection, which is deleted when they leave. */
  memberId?: string;
  connectedById: string;
  connectedAt: number;
  status: 'connected' | 'error';
  /** Null once a later try has worked. */
  problem: Problem | null;
  /** The service's own name or number for it, which its support will ask for. */
  problemCode: string | null;
  /** When the first of the tries since the last success failed. */
  firstFailedAt: number | null;
  lastTryAt: number;
  lastSyncAt: number | null;
}

export function isMailService(service: Service): service is MailService {
  return service === 'gmail' || service === 'outlook';
}

/** Each member connects their own. The others are the workspace's, and an Admin connects them. */
export function isPersonal(service: Service): boolean {
  return isMailService(service) || service === 'sheets';
}

/** The server asks these for news, on a schedule or when told to. */
export function isPolled(service: Service): boolean {
  return isMailService(service) || service === 'leadAds';
}
