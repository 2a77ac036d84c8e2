import { readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { seedBackend, startBackend } from '../../dev/stack/backend.js';
import { startPreview } from '../../dev/stack/metro.js';
import { OUTPUT_DIRECTORY, getExecutablePath } from '../../dev/stack/paths.js';
import { assertPrerequisites } from '../../dev/stack/prerequisites.js';
import { runStack } from '../../dev/stack/runStack.js';
import { STACKS, getStackEnvironment } from '../../dev/stack/stacks.js';
import { findChromium } from './browser/environment.js';

const REPORT_PATH = path.join(OUTPUT_DIRECTORY, 'test', 'report.json');
// All workers share one Functions process, so more of them would only queue.
const WORKER_COUNT = Math.min(availableParallelism(), 4);
const stack = STACKS.test;

async function runWithReport(supervisor, executableName, args) {
  rmSync(REPORT_PATH, { force: true });
  const exitStatus = await supervisor.runCommand({
    command: getExecutablePath(executableName),
    args,
    env: { ...getStackEnvironment(stack), PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  });
  return { exitStatus, report: JSON.parse(readFileSync(REPORT_PATH, 'utf8')) };
}

async function runJest(supervisor) {
  await startBackend(supervisor, stack);
  return runWithReport(supervisor, 'jest', [
    `--maxWorkers=${WORKER_COUNT}`,
    '--testPathPattern=^(?!.*/test/release/)',
    '--json',
    `--outputFile=${REPORT_PATH}`,
  ]);
}

async function runAllTests(supervisor) {
  findChromium();
  await assertPrerequisites(stack);
  console.log('Starting the emulators and building the browser preview.');
  const [jestRun] = await Promise.all([runJest(supervisor), startPreview(supervisor, stack)]);

  await seedBackend(supervisor, stack);
  const playwrightRun = await runWithReport(supervisor, 'playwright', [
    'test',
    '--project=e2e',
    '--reporter=list,json',
  ]);

  const { numPassedTests, numFailedTests, numRuntimeErrorTestSuites } = jestRun.report;
  const { stats, errors } = playwrightRun.report;
  const failedCount = numFailedTests + numRuntimeErrorTestSuites + stats.unexpected + errors.length;
  console.log(`\n${numPassedTests + stats.expected} passed, ${failedCount} failed`);
  if (jestRun.exitStatus === 0 && playwrightRun.exitStatus === 0) process.exitCode = 0;
}

// The Firestore emulator does not run long enough to repay the JVM's optimising compiler.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
// Babel and React allocate many short-lived objects, so a larger young generation means less GC.
process.env.NODE_OPTIONS ??= '--max-semi-space-size=64';

// An interrupted run is a failure.
process.exitCode = 1;
await runStack(stack, { run: runAllTests });
