import { randomUUID } from 'node:crypto';
import { uniqueEmail } from '../../dev/sample/people';
import { mailTo } from '../../dev/standIns/client';
import { enrolLeads, saveSequence } from '../../domain/sequences/calls';
import { saveTrigger } from '../../domain/triggers/calls';
import { saveWebhook } from '../../domain/webhooks/calls';
import { proofsIn } from '../../functions/src/account/proofs';
import { readAll } from '../../functions/src/core/records';
import { enrolmentsIn } from '../../functions/src/sequences/collections';
import { sendDueSteps } from '../../functions/src/sequences/sendDueSteps';
import { onStageChange } from '../../functions/src/triggers/onStageChange';
import { takeBack } from '../../functions/src/triggers/takeBack';
import { eventually } from '../support/eventually';
import { callAs, createWorkspace, services } from '../support/server';

export function emailStep(subject, delayDays = 0, body = 'Hello {firstName}') {
  return { id: randomUUID(), channel: 'email', delayDays, subject, body };
}

/** Unless told otherwise: "First" at once, and "Second" two days later. */
export function aSequence(steps = [emailStep('First'), emailStep('Second', 2)]) {
  return { id: randomUUID(), name: 'Welcome', steps };
}

/** Also opens the sending hours to the whole day, so that a test passes at any time. */
export async function addSequence({ admin, data }, steps) {
  const sequence = aSequence(steps);
  await data.workspace.update({ sendingHours: { start: '00:00', end: '00:00' } });
  await callAs(admin, saveSequence, sequence);
  return sequence;
}

/** Gives the codes of the refusals. */
export async function enrol(member, sequence, ...leads) {
  const input = { sequenceId: sequence.id, leadIds: leads.map(lead => lead.id) };
  return (await callAs(member, enrolLeads, input)).refused.map(({ reason }) => reason.code);
}

export function enrolAgain(member, sequence, ...leads) {
  const leadIds = leads.map(lead => lead.id);
  return callAs(member, enrolLeads, { sequenceId: sequence.id, leadIds, again: true });
}

/** Leaves the member's address verified by Firebase, but by no code of ours. */
export function unprove(member) {
  return proofsIn(services.db).doc(member.id).delete();
}

export async function enrolmentOf({ data }, lead) {
  return (await readAll(enrolmentsIn(data).where('leadId', '==', lead.id)))[0];
}

export async function eventsOf(workspace, lead) {
  return (await workspace.activitiesOf(lead.id)).map(entry => entry.event).sort();
}

export async function alertsOf({ data }, member) {
  return (await readAll(data.notificationsOf(member.id))).map(alert => alert.kind);
}

export async function subjectsTo({ email }) {
  return (await mailTo(email)).map(mail => mail.subject);
}

/** An address's mail, once the outbox holds no more for it and at least `count` have come. */
export function queuedMailTo(email, count = 0) {
  return eventually(async () => {
    const queued = await services.db.collection('outbox').where('mail.to', '==', email).get();
    const mails = await mailTo(email);
    if (!queued.empty || mails.length < count) throw new Error(`Mail to ${email} is on its way`);
    return mails;
  });
}

/** A workspace whose one lead has just been enrolled. */
export async function withEnrolledLead(values = {}, steps = undefined) {
  const workspace = await createWorkspace();
  const lead = await workspace.addLead({ email: uniqueEmail(), ...values });
  const sequence = await addSequence(workspace, steps);
  await enrol(workspace.admin, sequence, lead);
  return {
    ...workspace,
    lead,
    sequence,
    enrolment: () => enrolmentOf(workspace, lead),
    events: () => eventsOf(workspace, lead),
  };
}

/** Runs the sequence job as if `wait` had passed. */
export function runSequences(wait = 0, overrides = {}) {
  return sendDueSteps({ ...services, ...overrides }, Date.now() + wait);
}

/** `reply` is the query that tells the stand-in how to answer, such as `status=500`. */
export function aWebhook({ reply = '', ...values } = {}) {
  const url = `https://hooks.example.com/${randomUUID()}?${reply}`;
  return { id: randomUUID(), name: 'Zapier', url, onNewLead: false, enabled: true, ...values };
}

export async function addWebhook({ admin }, values) {
  const webhook = aWebhook(values);
  await callAs(admin, saveWebhook, webhook);
  return webhook;
}

export async function addTrigger({ admin }, action, params, onStageId = 'demo') {
  const trigger = { id: randomUUID(), onStageId, action, params };
  await callAs(admin, saveTrigger, trigger);
  return trigger;
}

/**
 * Moves a lead and hands the change to the watcher, so its effects are stored on
 * return. The emulator hands it over too, so every move is heard of twice.
 */
export async function move({ data, admin, change, readLead }, { id: leadId }, toStageId = 'demo') {
  const fromStageId = (await readLead(leadId)).stageId;
  const { stageChange } = await change(admin, 'moveLead', { leadId, fromStageId, toStageId });
  const created = await data.workspace.collection('stageChanges').doc(stageChange.id).get();
  await onStageChange(services, created);

  async function undo() {
    const ids = { leadId, stageChangeId: stageChange.id };
    await change(admin, 'undoMove', { ...ids, toStageId: fromStageId });
    await takeBack(services, data, leadId, stageChange.id);
  }
  return { id: stageChange.id, undo, hearAgain: () => onStageChange(services, created) };
}
