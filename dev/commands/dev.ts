import { urls, ports } from '../ports';
import { requireFreePorts } from '../backend/prerequisites';
import { runCommand, startProcess } from '../backend/processes';
import { EMULATOR_LOG, startBackend } from '../backend/startBackend';
import { startJobs } from '../backend/startJobs';
import { createDevServices } from '../functions/devServices';
import { startPreview } from '../preview/startPreview';
import { ensureDemoIntake } from '../sample/demoIntake';
import { DEMO_PEOPLE, ensureDemoWorkspace } from '../sample/demoWorkspace';
import { SAMPLE_PASSWORD } from '../sample/people';
import { BY_HAND_URL } from '../standIns/outside/settings';

runCommand(async () => {
  console.log('Starting the emulators…');
  await requireFreePorts(['preview', 'metro']);
  await startBackend({ dataFolder: '.dev-data', log: console.log });
  const services = createDevServices();
  const demo = await ensureDemoWorkspace(services);
  const webForm = demo && (await ensureDemoIntake(demo));
  startJobs(services);
  await startPreview();
  startProcess('react-native', ['start', '--no-interactive', `--port=${ports.metro}`], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  console.log(`
DealDori is running. Ctrl-C stops it and keeps the data.

Preview: ${urls.preview}
Web form: ${webForm ?? 'none, as the demo workspace is gone. Delete .dev-data to start afresh.'}
Metro: http://localhost:${ports.metro}
Mail, pushes and webhooks: ${urls.standIns}
Try the integrations: ${BY_HAND_URL}
Emulators: Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions} (log in ${EMULATOR_LOG})

Logins, all with the password ${SAMPLE_PASSWORD}
${DEMO_PEOPLE.map(({ role, email }) => `  ${role.padEnd(8)} ${email}`).join('\n')}
`);
});
