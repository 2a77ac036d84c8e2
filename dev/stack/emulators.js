import { writeFileSync } from 'node:fs';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json' with { type: 'json' };
import { ROOT_DIRECTORY } from './paths.js';
import { LOOPBACK_HOST, getServerUrl, getStackEnvironment } from './stacks.js';

const APP_FACING_EMULATORS = ['auth', 'firestore', 'functions'];

/** Writes firebase.dev.json with stack's ports, since the CLI has no flags for hosts or ports. */
function writeEmulatorConfig(stack, listenHost) {
  const config = structuredClone(firebaseConfig);
  for (const [emulatorName, emulator] of Object.entries(config.emulators)) {
    if (!emulator.port) continue;
    emulator.host = APP_FACING_EMULATORS.includes(emulatorName) ? listenHost : LOOPBACK_HOST;
    emulator.port += stack.portOffset;
  }
  config.emulators.firestore.websocketPort += stack.portOffset;

  const configPath = path.join(ROOT_DIRECTORY, `firebase.${stack.name}.generated.json`);
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

async function callEmulator(url, method, body = {}) {
  const response = await fetch(url, {
    method,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: method === 'DELETE' ? undefined : JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${responseText}`);
}

function callHub(stack, method, pathname, body) {
  return callEmulator(`${getServerUrl(stack, 'hub')}${pathname}`, method, body);
}

async function assertFunctionsLoaded(stack) {
  const response = await fetch(`${getServerUrl(stack, 'functions')}/backends`);
  const { backends } = await response.json();
  if (!backends.some((backend) => backend.functionTriggers.length > 0)) {
    throw new Error(`dev/functions failed to load. See .output/${stack.name}/logs/emulators.log.`);
  }
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startEmulators(supervisor, stack, { listenHost, importDirectory } = {}) {
  const server = supervisor.startServer('emulators', {
    command: 'firebase',
    args: [
      'emulators:start',
      `--only=${APP_FACING_EMULATORS.join(',')}`,
      `--project=${stack.projectId}`,
      `--config=${writeEmulatorConfig(stack, listenHost ?? LOOPBACK_HOST)}`,
      // Runs all functions in one process. The default is one per function and concurrent event.
      `--inspect-functions=${stack.ports.inspector}`,
      ...(importDirectory ? [`--import=${importDirectory}`] : []),
    ],
    env: {
      ...getStackEnvironment(stack),
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  await server.waitForLine(/All emulators ready/);
  await assertFunctionsLoaded(stack);
}

export function exportEmulatorData(stack, exportDirectory) {
  return callHub(stack, 'POST', '/_admin/export', { path: exportDirectory });
}

export async function clearEmulatorData(stack) {
  const projectPath = `/emulator/v1/projects/${stack.projectId}`;
  await callEmulator(
    `${getServerUrl(stack, 'firestore')}${projectPath}/databases/(default)/documents`,
    'DELETE',
  );
  await callEmulator(`${getServerUrl(stack, 'auth')}${projectPath}/accounts`, 'DELETE');
}

/** Waits for queued functions, then calls writeData() while Firestore and Auth events start no function. */
export async function runWithoutTriggers(stack, writeData) {
  await callHub(stack, 'PUT', '/functions/disableBackgroundTriggers');
  try {
    return await writeData();
  } finally {
    await callHub(stack, 'PUT', '/functions/enableBackgroundTriggers');
  }
}
