import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './stacks.js';

const REQUIRED_COMMANDS = {
  firebase: 'the Firebase CLI (npm install --global firebase-tools)',
  java: 'Java, which the Firestore emulator needs',
};

/** Returns the absolute path of command, or null when it is not on PATH. */
export function findCommand(command) {
  const { stdout } = spawnSync('sh', ['-c', 'command -v "$0"', command], { encoding: 'utf8' });
  return stdout?.trim() || null;
}

async function assertPortIsFree(serverName, port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} (${serverName}) is not available: ${error.code}. Stop the process that uses it.`,
    );
  }
  await once(server.close(), 'close');
}

/** Throws an error that names the first missing command or occupied port. */
export async function assertPrerequisites(stack) {
  for (const [command, description] of Object.entries(REQUIRED_COMMANDS)) {
    if (!findCommand(command))
      throw new Error(`"${command}" is not on PATH. Install ${description}.`);
  }
  for (const [serverName, port] of Object.entries(stack.ports)) {
    await assertPortIsFree(serverName, port);
  }
}
