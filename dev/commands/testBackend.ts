import '../useTestPorts';
import { runCommand } from '../backend/processes';
import { EMULATOR_LOG, startBackend } from '../backend/startBackend';

runCommand(async () => {
  await startBackend();
  console.log(
    `The test backend is ready for "npx jest" and "npx playwright test". Its log is ${EMULATOR_LOG}.`,
  );
});
