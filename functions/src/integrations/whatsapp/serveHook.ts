import { isAccountWide } from '../../../../domain/integrations/connection';
import { idSchema } from '../../../../domain/schemas';
import { SECOND } from '../../../../domain/time';
import type { Route } from '../../core/feature';
import { workspaceData, type WorkspaceData } from '../../core/workspaceData';
import { recordLateFailure } from '../../sequences/lateFailure';
import type { Services } from '../../services';
import type { Connected } from '../connections';
import { problemOfCode } from '../meta/graph';
import { answerChallenge, changesIn, isSignedWith } from '../meta/webhook';
import { ServiceFailure } from '../ServiceFailure';
import { recordFailure, recordSuccess } from '../status';
import { asLateSetback, STOPPED_BY_PERSON } from './failures';
import {
  asMessage,
  nameOfSender,
  noticeSchema,
  personOf,
  type Notice,
  type WireMessage,
  type WireStatus,
} from './notice';
import { leadsOf, remember } from './people';
import { recordPreference } from './preferences';
import { receiveMessage } from './receiveMessage';
import { hookOf, readWhatsApp } from './setup';

/** `/whatsAppHook/<workspace>`. If it fails, Meta sends the delivery again, and every part of it bears a repeat. */
export const serveWhatsAppHook: Route = async (services, request, response) => {
  const [, workspaceId = ''] = request.path.split('/');
  if (request.method === 'GET') {
    return answerChallenge(request, response, hookOf(services, workspaceId).verifyToken);
  }
  const whatsApp =
    idSchema.safeParse(workspaceId).success &&
    (await readWhatsApp(workspaceData(services.db, workspaceId)));
  if (!whatsApp || !isSignedWith(request, whatsApp.appSecret)) {
    response.sendStatus(401);
    return;
  }

  for (const notice of changesIn(request, ['messages', 'user_preferences'], noticeSchema)) {
    // A Meta app can serve several numbers, and sends the news of them all.
    const isOurs = notice.metadata.phone_number_id === whatsApp.connection.accountId;
    if (isOurs) await takeNotice(services, whatsApp, notice);
  }
  response.sendStatus(200);
};

async function takeNotice(services: Services, whatsApp: Connected, notice: Notice) {
  const { data, connection } = whatsApp;
  // Webhooks still come while sending fails, so one clears no problem.
  if (connection.problem === null) await recordSuccess(services, whatsApp);
  for (const wire of notice.messages) {
    const sender = { ...personOf(wire.from, wire.from_user_id), name: nameOfSender(notice, wire) };
    if (wire.type === 'system') await followChangeOfId(data, wire);
    else await receiveMessage(services, data, sender, asMessage(wire));
  }
  for (const status of notice.statuses) {
    if (status.status === 'failed') await takeFailure(services, whatsApp, status);
  }
  for (const { wa_id, user_id, value, timestamp } of notice.user_preferences) {
    if (value !== 'stop' && value !== 'resume') continue;
    await recordPreference(services, data, personOf(wa_id, user_id), value, timestamp);
  }
}

/** A person who changes their number gets a new id, and stays the same lead. */
async function followChangeOfId(data: WorkspaceData, wire: WireMessage) {
  const { wa_id, user_id, previous_user_id } = wire.system ?? {};
  const [lead] = await leadsOf(data, personOf(wire.from, previous_user_id ?? wire.from_user_id));
  if (!lead || !(wa_id || user_id)) return;
  await remember(data, personOf(wa_id, user_id), lead.id, wire.timestamp);
}

async function takeFailure(services: Services, whatsApp: Connected, status: WireStatus) {
  const code = status.errors[0]?.code;
  const failure = new ServiceFailure(code === undefined ? 'refused' : problemOfCode(code), {
    code,
  });
  if (code === STOPPED_BY_PERSON) {
    const person = personOf(status.recipient_id, status.recipient_user_id);
    await recordPreference(services, whatsApp.data, person, 'stop', status.timestamp);
  }
  // Old news must not undo a reconnection. Its time is rounded down to the second.
  const isRecent = status.timestamp + SECOND > whatsApp.connection.connectedAt;
  if (isAccountWide(failure.problem) && isRecent) await recordFailure(services, whatsApp, failure);
  await recordLateFailure(services, whatsApp.data, {
    messageId: status.id,
    tag: status.biz_opaque_callback_data ?? '',
    describe: language => asLateSetback(failure, language),
  });
}
