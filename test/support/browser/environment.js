import { findCommand } from '../../../dev/stack/prerequisites.js';
import { STACKS } from '../../../dev/stack/stacks.js';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** `npx playwright test` uses the stack of `npm run dev`. `npm test` selects its own. */
export const stack = STACKS[process.env.WENDWELL_STACK ?? 'dev'];

export const language = process.env.APP_LANGUAGE ?? 'en';

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}
