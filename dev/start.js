import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LOGINS } from './logins.js';
import { seedBackend, startBackend } from './stack/backend.js';
import { exportEmulatorData } from './stack/emulators.js';
import { startPhoneBundler, startPreview } from './stack/metro.js';
import { OUTPUT_DIRECTORY } from './stack/paths.js';
import { assertPrerequisites } from './stack/prerequisites.js';
import { runStack } from './stack/runStack.js';
import { STACKS, getServerUrl } from './stack/stacks.js';
import { watchFunctions } from './stack/watchFunctions.js';

const USAGE = `Usage: npm run dev [-- OPTIONS]

  --lan     Also listen on the local network, for a development build on a phone.
  --empty   Use a temporary empty database. The saved data is left as it is.
  --reset   Replace the saved data with a new seed.`;

const DATA_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'dev', 'data');
const stack = STACKS.dev;

function parseOptions() {
  const flag = { type: 'boolean', default: false };
  try {
    return parseArgs({ options: { lan: flag, empty: flag, reset: flag, help: flag } }).values;
  } catch (error) {
    throw new Error(`${error.message}\n\n${USAGE}`);
  }
}

function findLanHost() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address.');
  return address.address;
}

function formatLogins() {
  const lines = Object.values(LOGINS).map(
    ({ email, password, description }) => `  ${email.padEnd(26)}${password}   ${description}\n`,
  );
  return `\nTest logins (test cards are in dev/payments/testCards.js):\n${lines.join('')}`;
}

function printInstructions({ lanHost, isEmpty }) {
  const metroUrl = getServerUrl({ ...stack, host: lanHost ?? stack.host }, 'metro');
  console.log(`
Wendwell is running.

  Browser preview     ${getServerUrl(stack, 'preview')}
  Development build   ${metroUrl}${lanHost ? '' : '  (for a phone: npm run dev -- --lan)'}
  Data                ${isEmpty ? 'empty, and discarded on exit' : 'saved in .output/dev/data on exit'}
${isEmpty ? '' : formatLogins()}
Press Ctrl-C to stop.
`);
}

let shouldSaveData = false;

async function prepareBackend(supervisor, options) {
  const hasSavedData = existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));
  const shouldImport = hasSavedData && !options.empty && !options.reset;
  await startBackend(supervisor, stack, {
    listenHost: options.lan ? '0.0.0.0' : stack.host,
    importDirectory: shouldImport ? DATA_DIRECTORY : null,
  });
  if (options.empty) return;
  if (!shouldImport) {
    await seedBackend(supervisor, stack);
    await exportEmulatorData(stack, DATA_DIRECTORY);
  }
  shouldSaveData = true;
}

async function serveApp(supervisor) {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
    return;
  }
  const lanHost = options.lan ? findLanHost() : null;
  await assertPrerequisites(stack);
  console.log('Starting the emulators and building the app. The first run takes a few minutes.');
  await Promise.all([
    prepareBackend(supervisor, options),
    startPreview(supervisor, stack),
    startPhoneBundler(supervisor, stack, { lanHost }),
  ]);
  printInstructions({ lanHost, isEmpty: options.empty });
  supervisor.forwardServerOutput();
  watchFunctions(supervisor.signal);
  await once(supervisor.signal, 'abort');
}

async function saveData() {
  if (!shouldSaveData) return;
  console.log('\nSaving the data and stopping.');
  await exportEmulatorData(stack, DATA_DIRECTORY);
}

await runStack(stack, { run: serveApp, beforeStop: saveData });
