import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './createAppDriver.js';

export { captureScreen } from './captureScreen.js';
export { t } from './translate.js';
export { expect };

// Logged by Chromium, or by a library about its browser build or these tests' settings.
const THIRD_PARTY_MESSAGES = [
  /^Failed to load resource/,
  /GL Driver Message/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

/** Provides the driver of page, and fails the test when the app logs an error or a warning. */
async function provideApp(page, provide) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    const isThirdParty = THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (isProblem && !isThirdParty) problems.push(message.text());
  });

  await provide(await createAppDriver(page));

  expect(problems, 'console errors and warnings').toEqual([]);
}

export const test = baseTest.extend({
  app: ({ page }, provide) => provideApp(page, provide),

  /** A second phone, with its own storage and session. */
  secondApp: async ({ browser }, provide) => {
    const page = await browser.newPage();
    await provideApp(page, provide).finally(() => page.close());
  },
});
