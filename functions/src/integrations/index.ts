import {
  beginConsent,
  connectWhatsApp,
  createSheet,
  discardSheet,
  disconnect,
  listWhatsAppTemplates,
  readIntegrations,
  setMailSync,
  syncNow,
  writeSheetRows,
} from '../../../domain/integrations/calls';
import { ROLES } from '../../../domain/model/member';
import type { Feature } from '../core/feature';
import { forMember } from '../core/handlers';
import { serveLeadAdsHook } from './leadAds/serveHook';
import { switchMailSync } from './mailboxes/mailSwitch';
import { describeIntegrations, pollNow, removeConnection } from './manage';
import { startConsent } from './oauth/consents';
import { serveConsent } from './oauth/serveConsent';
import { catchUpLeadAds, syncMailboxes } from './polling';
import { createSpreadsheet, writeRows } from './sheets/spreadsheets';
import { discardAbandonedSheets, discardSpreadsheet } from './sheets/unfinished';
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
    forMember(createSheet, ROLES, createSpreadsheet),
    forMember(writeSheetRows, ROLES, writeRows),
    forMember(discardSheet, ROLES, (services, { data, member }, { spreadsheetId }) =>
      discardSpreadsheet(services, data, member.id, spreadsheetId),
    ),
  ],
  routes: {
    oauth: serveConsent,
    whatsAppHook: serveWhatsAppHook,
    leadAdsHook: serveLeadAdsHook,
  },
  jobs: {
    syncMailboxes: { everyMinutes: 5, run: syncMailboxes },
    catchUpLeadAds: { everyMinutes: 15, run: catchUpLeadAds },
    discardAbandonedSheets: { everyMinutes: 15, run: discardAbandonedSheets },
  },
};
