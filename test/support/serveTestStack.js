import { once } from 'node:events';
import { startBackend } from '../../dev/stack/backend.js';
import { assertPrerequisites } from '../../dev/stack/prerequisites.js';
import { runStack } from '../../dev/stack/runStack.js';
import { STACKS } from '../../dev/stack/stacks.js';

async function serveBackend(supervisor) {
  await assertPrerequisites(STACKS.test);
  await startBackend(supervisor, STACKS.test);
  console.log('The test emulators are running. In another terminal, run: npx jest FILE');
  await once(supervisor.signal, 'abort');
}

await runStack(STACKS.test, { run: serveBackend });
