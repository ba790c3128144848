import { z } from 'zod';
import { callsOf } from '../call';
import { refusalsOf } from '../refusal';
import { idSchema, textSchema } from '../schemas';
import { OAUTH_SERVICES, type Connection, type OAuthService, type Problem } from './connection';
import type { WhatsAppTemplate } from './whatsAppTemplate';

export type IntegrationRefusal =
  | Problem
  | 'mailSyncOff'
  | 'notConnected'
  | 'badCredentials'
  | 'unknownNumber'
  | 'needsPin'
  | 'wrongPin';

export const refuseIntegration = refusalsOf<IntegrationRefusal>('integrations');

const call = callsOf('integrations');

export interface IntegrationsOverview {
  /** The services that this deployment has keys for. */
  available: OAuthService[];
  isMailSyncOn: boolean;
  /** The member's own and, for an Admin, the workspace's. */
  connections: Connection[];
  /** What an Admin enters in their Meta app. Null for anyone else. */
  whatsAppHook: { url: string; verifyToken: string } | null;
}

export const readIntegrations = call(
  'readIntegrations',
  z.object({}),
).returning<IntegrationsOverview>();

/** Gives the address of the service's consent page, to open in the system browser. */
export const beginConsent = call(
  'beginConsent',
  z.object({ service: z.enum(OAUTH_SERVICES) }),
).returning<{ url: string }>();

const oneConnection = z.object({ connectionId: idSchema });

export const disconnect = call('disconnect', oneConnection).returning();

export const syncNow = call('syncNow', oneConnection).returning();

/** Switching it off disconnects every member's mailbox. */
export const setMailSync = call('setMailSync', z.object({ isOn: z.boolean() })).returning();

const metaIdSchema = textSchema(30).regex(/^\d+$/);
const metaSecretSchema = textSchema(1000).regex(/^[!-~]+$/);

export const connectWhatsApp = call(
  'connectWhatsApp',
  z.object({
    phoneNumberId: metaIdSchema,
    businessAccountId: metaIdSchema,
    accessToken: metaSecretSchema,
    appSecret: metaSecretSchema,
    /** Registers the number with Meta. Blank for one that is registered. */
    pin: z
      .string()
      .trim()
      .regex(/^(\d{6})?$/)
      .default(''),
  }),
).returning();

/** The approved templates that a step can send. Null while WhatsApp is not connected. */
export const listWhatsAppTemplates = call('listWhatsAppTemplates', z.object({})).returning<{
  templates: WhatsAppTemplate[] | null;
}>();

/** Keeps a write under Google's 2 MB, and 100,000 leads under its 60 writes a minute. */
export const SHEET_ROWS_PER_CALL = 2000;
export const LONGEST_SHEET_TITLE = 120;
const MOST_SHEET_ROWS = 500_000;
const MOST_SHEET_COLUMNS = 200;

const rowSchema = z
  .array(z.union([z.string().max(50_000), z.number(), z.null()]))
  .max(MOST_SHEET_COLUMNS);

const spreadsheetId = z.string().regex(/^[\w-]{1,200}$/);

/** A spreadsheet that never gets its last row is deleted. */
export const createSheet = call(
  'createSheet',
  z.object({
    title: textSchema(LONGEST_SHEET_TITLE),
    headings: rowSchema.min(1),
    leadCount: z.int().min(1).max(MOST_SHEET_ROWS),
  }),
).returning<{ spreadsheetId: string; url: string }>();

export const writeSheetRows = call(
  'writeSheetRows',
  z.object({
    spreadsheetId,
    leadsBefore: z.int().min(0).max(MOST_SHEET_ROWS),
    rows: z.array(rowSchema).min(1).max(SHEET_ROWS_PER_CALL),
  }),
).returning();

export const discardSheet = call('discardSheet', z.object({ spreadsheetId })).returning();
