import {
  beginConsent,
  connectWhatsApp,
  createSheet,
  disconnect,
  issueInboundKey,
  listWhatsAppTemplates,
  readIntegrations,
  setMailSync,
  syncNow,
  writeSheetRows,
} from '../../../domain/integrations/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { issueKey } from './inbound/keys';
import { serveInbound } from './inbound/serveInbound';
import { serveLeadAdsHook } from './leadAds/serveHook';
import { switchMailSync } from './mailboxes/mailSwitch';
import { describeIntegrations, pollNow, removeConnection } from './manage';
import { startConsent } from './oauth/consents';
import { serveConsent } from './oauth/serveConsent';
import { catchUpLeadAds, syncMailboxes } from './polling';
import { createSpreadsheet, writeRows } from './sheets/spreadsheets';
import { serveWhatsAppHook } from './whatsapp/serveHook';
import { connectNumber } from './whatsapp/setup';
import { listTemplates } from './whatsapp/templates';

export const integrations: Feature = {
  calls: [
    forMember(readIntegrations, ROLES, describeIntegrations),
    forMember(beginConsent, ROLES, startConsent),
    forMember(disconnect, ROLES, removeConnection),
    forMember(syncNow, ROLES, pollNow),
    forMember(setMailSync, ['admin'], switchMailSync),
    forMember(connectWhatsApp, ['admin'], connectNumber),
    forMember(listWhatsAppTemplates, ['admin'], listTemplates),
    forMember(issueInboundKey, ['admin'], issueKey),
    forMember(createSheet, ROLES, createSpreadsheet),
    forMember(writeSheetRows, ROLES, writeRows),
  ],
  routes: {
    oauth: serveConsent,
    whatsAppHook: serveWhatsAppHook,
    leadAdsHook: serveLeadAdsHook,
    inbound: serveInbound,
  },
  jobs: {
    syncMailboxes: { everyMinutes: 5, run: syncMailboxes },
    catchUpLeadAds: { everyMinutes: 15, run: catchUpLeadAds },
  },
};
