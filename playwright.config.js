import { defineConfig } from '@playwright/test';
import { getServerUrl, getStackEnvironment } from './dev/stack/stacks.js';
import { findChromium, language, stack } from './test/support/browser/environment.js';

Object.assign(process.env, getStackEnvironment(stack));

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export default defineConfig({
  outputDir: '.output/playwright',
  testMatch: '*.spec.js',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: getServerUrl(stack, 'preview'),
    actionTimeout: 30_000,
    colorScheme: 'dark',
    locale: { en: 'en-IE', fr: 'fr-FR' }[language],
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL, which is rendered in software on a computer without a GPU.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: LARGE_PHONE } },
    ...[LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'test/screenshots',
      // Chromium can stop drawing frames in a long run. A retry starts a new browser.
      retries: 1,
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
