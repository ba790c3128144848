import '../useTestPorts';
import { checkIndexes } from '../backend/checkIndexes';
import { runCommand, runProcess } from '../backend/processes';
import { startBackend } from '../backend/startBackend';

runCommand(async () => {
  await startBackend();
  const havePassed = await runProcess('playwright', ['test', ...process.argv.slice(2)]);
  return (await checkIndexes()) && havePassed;
});
