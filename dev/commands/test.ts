import '../useTestPorts';
import { readFileSync, rmSync } from 'node:fs';
import { checkIndexes } from '../backend/checkIndexes';
import { hadFaultBetween, isEmulatorFault } from '../backend/emulatorFaults';
import { runCommand, runProcess } from '../backend/processes';
import { startBackend } from '../backend/startBackend';
import { PORT_OFFSET } from '../ports';

const RESULTS = `build/jest-${PORT_OFFSET}.json`;

/** These must hold whatever the emulator does, so a failure in them stands. */
const FAULT_TEST_CHECKS = 'faults/promises.ts';

interface FileResult {
  name: string;
  status: string;
  message: string;
  startTime: number;
  endTime: number;
}

const runJest = (args: string[]) => runProcess('jest', args, { stdio: 'inherit', detached: false });

runCommand(async () => {
  await startBackend();
  rmSync(RESULTS, { force: true });
  const havePassed =
    (await runJest(['--json', `--outputFile=${RESULTS}`, ...process.argv.slice(2)])) ||
    (await passAfterEmulatorFault());
  return (await checkIndexes()) && havePassed;
});

/** Runs the failed files once more, but only if the emulator faulted while each of them ran. */
async function passAfterEmulatorFault(): Promise<boolean> {
  const { testResults }: { testResults: FileResult[] } = JSON.parse(readFileSync(RESULTS, 'utf8'));
  const failed = testResults.filter(file => file.status === 'failed');
  const metFault = ({ message, startTime, endTime }: FileResult) =>
    !message.includes(FAULT_TEST_CHECKS) &&
    (isEmulatorFault(message) || hadFaultBetween(startTime, endTime));
  if (failed.length === 0 || !failed.every(metFault)) return false;

  console.log('\nThe Firestore emulator faulted while these files ran, so they run once more.\n');
  return runJest(['--runInBand', '--runTestsByPath', ...failed.map(file => file.name)]);
}
