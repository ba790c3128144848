import {
  deleteQuickMessage,
  QUICK_MESSAGE_LIMITS,
  saveQuickMessage,
} from '../../domain/quickMessages/calls';
import { readWorkspace } from '../../functions/src/core/workspaceData';
import { callAs, createTeam, createWorkspace, refusal } from '../support/server';

const message = (id, body = 'Hi {name}') => ({
  id,
  name: 'Greeting',
  channel: 'whatsapp',
  subject: null,
  body,
});

test.each(['manager', 'agent'])('the %s can neither save nor delete a message', async role => {
  const team = await createTeam();

  for (const call of [saveQuickMessage, deleteQuickMessage])
    await expect(callAs(team[role], call, message('a'))).rejects.toMatchObject(
      refusal('notAllowed'),
    );
});

test.each([
  ['an unknown placeholder', 'Hi {nmae}', 'unknownPlaceholder'],
  ['no text', ' ', 'badInput'],
  ['too much text', 'a'.repeat(QUICK_MESSAGE_LIMITS.body + 1), 'badInput'],
])('a message with %s is refused', async (_, body, code) => {
  const { admin } = await createWorkspace();

  await expect(callAs(admin, saveQuickMessage, message('a', body))).rejects.toMatchObject(
    refusal(code),
  );
});

test('a full workspace takes an edit, but no new message', async () => {
  const { admin, data } = await createWorkspace();
  const full = Array.from({ length: QUICK_MESSAGE_LIMITS.count }, (_, n) => message(`m${n}`));
  await data.workspace.update({ quickMessages: full });

  await callAs(admin, saveQuickMessage, message('m0', 'Edited'));

  await expect(callAs(admin, saveQuickMessage, message('new'))).rejects.toMatchObject(
    refusal('tooMany'),
  );
});

test('two messages saved at once are both kept', async () => {
  const { admin, data } = await createWorkspace();

  await Promise.all(['a', 'b'].map(id => callAs(admin, saveQuickMessage, message(id))));

  expect((await readWorkspace(data)).quickMessages).toHaveLength(2);
});
