import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../../../dev/stack/metro.js';
import { ROOT_DIRECTORY, getExecutablePath } from '../../../dev/stack/paths.js';

/** Returns the command's output, or throws an error that includes its stderr. */
export function runCommand(command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
  return execFileSync(command, args, {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runExpo(args, { cwd, env } = {}) {
  // Neither a developer's .env nor Jest's choice of fetch belongs in the checked build.
  const cleanEnvironment = { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_USE_RN_FETCH: undefined };
  return runCommand(getExecutablePath('expo'), args, {
    cwd,
    env: { ...EXPO_ENVIRONMENT, ...cleanEnvironment, ...env },
  });
}

/** Copies a directory of the repository, without `excludedNames`, to one that lasts for this test file. */
export function createTemporaryCopy(relativePath, excludedNames) {
  const sourceDirectory = path.resolve(ROOT_DIRECTORY, relativePath);
  const directory = mkdtempSync(path.join(tmpdir(), 'wendwell-'));
  cpSync(sourceDirectory, directory, {
    recursive: true,
    filter: (source) =>
      !excludedNames.includes(path.relative(sourceDirectory, source)) && !source.endsWith('.log'),
  });
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
