import '../useTestPorts';
import { checkIndexes } from '../backend/checkIndexes';
import { runCommand, runProcess } from '../backend/processes';
import { startBackend } from '../backend/startBackend';

runCommand(async () => {
  await startBackend();
  const havePassed = await runProcess('jest', process.argv.slice(2), {
    stdio: 'inherit',
    detached: false,
  });
  return (await checkIndexes()) && havePassed;
});
