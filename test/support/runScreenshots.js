import { seedBackend, startBackend } from '../../dev/stack/backend.js';
import { startPreview } from '../../dev/stack/metro.js';
import { getExecutablePath } from '../../dev/stack/paths.js';
import { assertPrerequisites } from '../../dev/stack/prerequisites.js';
import { runStack } from '../../dev/stack/runStack.js';
import { STACKS, getStackEnvironment } from '../../dev/stack/stacks.js';
import { SCREENSHOT_DIRECTORY } from './browser/captureScreen.js';

const stack = STACKS.test;

async function captureAllScreens(supervisor) {
  await assertPrerequisites(stack);
  await Promise.all([startBackend(supervisor, stack), startPreview(supervisor, stack)]);
  for (const projectName of ['screenshots-390', 'screenshots-320']) {
    await seedBackend(supervisor, stack);
    const exitStatus = await supervisor.runCommand({
      command: getExecutablePath('playwright'),
      args: ['test', ...process.argv.slice(2), `--project=${projectName}`],
      env: getStackEnvironment(stack),
    });
    if (exitStatus !== 0) process.exitCode = 1;
  }
  console.log(`The screenshots are in ${SCREENSHOT_DIRECTORY}`);
}

await runStack(stack, { run: captureAllScreens });
