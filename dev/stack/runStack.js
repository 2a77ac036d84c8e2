import { once } from 'node:events';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from './paths.js';
import { createSupervisor } from './supervisor.js';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function waitForTerminationSignal() {
  // The listeners stay registered, because npm forwards a second SIGINT after the terminal's.
  return new Promise((resolve) => {
    TERMINATION_SIGNALS.forEach((signal) => process.on(signal, resolve));
  });
}

/**
 * Calls run(supervisor). When it settles, a server exits or a termination signal arrives, calls
 * beforeStop() and stops every child process.
 */
export async function runStack(stack, { run, beforeStop }) {
  const supervisor = createSupervisor(path.join(OUTPUT_DIRECTORY, stack.name, 'logs'));
  try {
    await Promise.race([
      run(supervisor),
      waitForTerminationSignal(),
      once(supervisor.signal, 'abort'),
    ]);
    supervisor.signal.throwIfAborted();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
  try {
    await beforeStop?.();
  } finally {
    await supervisor.stopAll();
  }
}
