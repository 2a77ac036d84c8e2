import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');

/** Returns the path of an executable that one of the project's packages provides. */
export function getExecutablePath(executableName) {
  return path.join(ROOT_DIRECTORY, 'node_modules', '.bin', executableName);
}
