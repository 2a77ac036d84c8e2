import { clearEmulatorData, runWithoutTriggers, startEmulators } from './emulators.js';
import { LOOPBACK_HOST, getStackEnvironment } from './stacks.js';

/** Starts the fake payment service and the Firebase emulators. */
export async function startBackend(supervisor, stack, options = {}) {
  supervisor.startServer('payments', {
    command: process.execPath,
    args: ['dev/payments/index.js'],
    env: { HOST: options.listenHost ?? LOOPBACK_HOST, PORT: stack.ports.payments },
  });
  await startEmulators(supervisor, stack, options);
}

/** Replaces all documents and accounts with the seed. */
export async function seedBackend(supervisor, stack) {
  const exitStatus = await runWithoutTriggers(stack, async () => {
    await clearEmulatorData(stack);
    return supervisor.runCommand({
      command: process.execPath,
      args: ['dev/seed/index.js'],
      env: getStackEnvironment(stack),
    });
  });
  if (exitStatus !== 0) throw new Error(`dev/seed/index.js exited with ${exitStatus}.`);
}
