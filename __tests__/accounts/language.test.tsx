import { screen } from '@testing-library/react-native';
import { readOne } from '../../functions/src/core/records';
import { hi } from '../../src/i18n/hi';
import { palettes } from '../../src/theme/palettes';
import { titlesPushedTo } from '../alerts/jobs';
import { openApp, openTab, tap } from '../support/app';
import { eventually } from '../support/eventually';
import { createTeam, createWorkspace } from '../support/server';

async function chooseInSettings(member, choice) {
  const phone = await openApp(member);
  await openTab('Settings');
  await tap(choice, 'tab');
  return phone;
}

describe('Hindi chosen in Settings', () => {
  test('shows at once', async () => {
    const { admin } = await createWorkspace();

    await chooseInSettings(admin, 'हिन्दी');

    expect(await screen.findByRole('heading', { name: hi.common.tabs.Settings })).toBeOnTheScreen();
  });

  test('outlasts a restart', async () => {
    const { admin } = await createWorkspace();
    const phone = await chooseInSettings(admin, 'हिन्दी');

    await phone.restart();

    expect(await screen.findByText(hi.home.totalLeads)).toBeOnTheScreen();
  });

  test('names the source of a lead that has none', async () => {
    const { admin, addLead } = await createWorkspace();
    await addLead();
    await chooseInSettings(admin, 'हिन्दी');

    await openTab(hi.common.tabs.Leads);

    expect(await screen.findByText('अन्य')).toBeOnTheScreen();
  });

  test('is the language of the server’s alerts', async () => {
    const { data, admin, agent, change } = await createTeam();
    await chooseInSettings(agent, 'हिन्दी');
    await eventually(async () =>
      expect((await readOne(data.members.doc(agent.id))).language).toBe('hi'),
    );

    await change(admin, 'createTask', {
      taskId: 'brochure',
      leadId: null,
      title: 'Send the brochure',
      assigneeId: agent.id,
      dueAt: Date.now(),
    });

    await eventually(async () =>
      expect(await titlesPushedTo(agent)).toEqual(['Asha Deshpande ने नया काम दिया']),
    );
  });
});

describe('a phone that is set to Hindi', () => {
  beforeEach(() => {
    const options = { ...Intl.DateTimeFormat().resolvedOptions(), locale: 'hi-IN' };
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options);
  });
  afterEach(() => Intl.DateTimeFormat.prototype.resolvedOptions.mockRestore());

  test('starts the app in Hindi', async () => {
    await openApp();

    expect(await screen.findByRole('button', { name: hi.auth.signIn })).toBeOnTheScreen();
  });

  test('keeps to English once that is chosen', async () => {
    const phone = await openApp();
    await tap('English');

    await phone.restart();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('the dark theme chosen in Settings', () => {
  const title = () => screen.getByRole('heading', { name: 'Settings' });

  test('shows at once', async () => {
    const { admin } = await createWorkspace();

    await chooseInSettings(admin, 'Dark');

    expect(title()).toHaveStyle({ color: palettes.dark.text });
  });

  test('outlasts a restart', async () => {
    const { admin } = await createWorkspace();
    const phone = await chooseInSettings(admin, 'Dark');

    await phone.restart();

    expect(await screen.findByText('Namaste, Asha')).toHaveStyle({ color: palettes.dark.text });
  });

  test('gives way to the phone’s own on Automatic', async () => {
    const { admin } = await createWorkspace();
    await chooseInSettings(admin, 'Dark');

    await tap('Automatic', 'tab');

    expect(title()).toHaveStyle({ color: palettes.light.text });
  });
});
