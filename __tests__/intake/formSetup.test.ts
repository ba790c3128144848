import { urls } from '../../dev/ports';
import { replaceFormToken, saveWebForm } from '../../domain/webForm/calls';
import { formAddress, startingSettings } from '../../domain/webForm/webForm';
import { issueToken } from '../../functions/src/core/tokens';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';
import { createForm } from './posting';

const SETTINGS = startingSettings('en');
const FLAT = { id: 'flat', label: 'Flat <size>', type: 'text', choices: [], removed: false };

const pageAt = async address => (await fetch(address)).text();
const askedOn = page => [...page.matchAll(/<label for="(.*?)"/g)].map(match => match[1]);

async function createFormAskingFlat() {
  const form = await createForm();
  await form.data.workspace.update({ customFields: [FLAT] });
  await callAs(form.admin, saveWebForm, { ...SETTINGS, fields: ['name', 'email', 'custom.flat'] });
  return form;
}

test('the same address asks for the fields that the Admin last picked', async () => {
  const { address } = await createFormAskingFlat();
  expect(askedOn(await pageAt(address))).toEqual(['name', 'email', 'custom.flat']);
});

test('a custom field’s label stays text on the page', async () => {
  const { address } = await createFormAskingFlat();
  expect(await pageAt(address)).toContain('Flat &lt;size&gt;');
});

test('a removed custom field leaves the page', async () => {
  const { address, data } = await createFormAskingFlat();
  await data.workspace.update({ customFields: [{ ...FLAT, removed: true }] });
  expect(askedOn(await pageAt(address))).toEqual(['name', 'email']);
});

test('the page is in the language that the Admin picked', async () => {
  const { address, admin } = await createForm();
  await callAs(admin, saveWebForm, startingSettings('hi'));
  expect(await pageAt(address)).toContain('पूछताछ भेजें');
});

test('replacing the token closes the old address and opens a new one', async () => {
  const { address, admin } = await createForm();

  const form = await callAs(admin, replaceFormToken, null);

  expect((await fetch(address)).status).toBe(404);
  expect((await fetch(formAddress(urls.functions, form))).status).toBe(200);
});

test('a token made for another purpose neither opens the form nor closes it', async () => {
  const { address, data } = await createForm();

  const token = await data.db.runTransaction(transaction => issueToken(transaction, data, 'other'));

  expect((await fetch(formAddress(urls.functions, { token }))).status).toBe(404);
  expect((await fetch(address)).status).toBe(200);
});

test.each(['manager', 'agent'])('the %s can neither save the form nor replace it', async role => {
  const member = (await createTeam())[role];
  await expect(callAs(member, saveWebForm, SETTINGS)).rejects.toMatchObject(refusal('notAllowed'));
  await expect(callAs(member, replaceFormToken, null)).rejects.toMatchObject(refusal('notAllowed'));
});

test.each([
  [{ fields: ['name', 'city'] }, 'tooFewFields'],
  [{ fields: ['phone'] }, 'tooFewFields'],
  [{ fields: ['name', 'phone', 'custom.gone'] }, 'fieldGone'],
  [{ defaultSource: 'Radio' }, 'sourceGone'],
  [{ language: 'fr' }, 'badInput'],
])('a form with %j is refused as %s', async (changes, code) => {
  const { admin } = await createWorkspace();
  const saving = callAs(admin, saveWebForm, { ...SETTINGS, ...changes });
  await expect(saving).rejects.toMatchObject(refusal(code));
});

test('there is no token to replace before there is a form', async () => {
  const { admin } = await createWorkspace();
  await expect(callAs(admin, replaceFormToken, null)).rejects.toMatchObject(refusal('noForm'));
});
