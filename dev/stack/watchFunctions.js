import { utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths.js';

/** The emulator watches only dev/functions, so an edit in functions/ is passed on by touching its entry. */
export function watchFunctions(signal) {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev', 'functions', 'index.js');
  watch(path.join(ROOT_DIRECTORY, 'functions'), { recursive: true, signal }, () =>
    utimesSync(entryPath, new Date(), new Date()),
  ).on('error', (error) => console.warn(`Watching functions/ failed: ${error.message}`));
}
