const EMULATOR_PROJECT_ID = 'demo-wendwell';
const EMULATOR_HOSTS = {
  FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
  FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
};
const EMULATOR_TIMEOUT_MS = 10_000;

/** Options for node:util's parseArgs. */
export const TARGET_OPTIONS = { emulator: { type: 'boolean' }, project: { type: 'string' } };

/** Returns `{ projectId, isEmulator }`, and throws unless the options name exactly one database. */
export function resolveTarget({ emulator, project }, environment = process.env) {
  const isDemoProject = project?.startsWith('demo-');
  if (emulator) {
    if (project && !isDemoProject) {
      throw new Error(`With --emulator, --project must start with "demo-", received "${project}".`);
    }
    return { projectId: project || EMULATOR_PROJECT_ID, isEmulator: true };
  }
  if (!project) throw new Error('Name a target: --emulator or --project PROJECT_ID.');
  if (isDemoProject) throw new Error(`"${project}" exists only in the emulator. Add --emulator.`);
  const variableName = Object.keys(EMULATOR_HOSTS).find((name) => environment[name]);
  if (variableName) {
    throw new Error(`${variableName} is set. Unset it to use the project "${project}".`);
  }
  return { projectId: project, isEmulator: false };
}

async function configureEmulators() {
  process.env.METADATA_SERVER_DETECTION = 'none';
  for (const [variableName, host] of Object.entries(EMULATOR_HOSTS)) {
    process.env[variableName] ||= host;
  }
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  try {
    // The Admin SDK retries an unreachable emulator for minutes.
    await fetch(`http://${host}`, { signal: AbortSignal.timeout(EMULATOR_TIMEOUT_MS) });
  } catch (cause) {
    throw new Error(`No Firestore emulator answers at ${host}. Start it with "npm run dev".`, {
      cause,
    });
  }
}

/** Returns an Admin SDK app for a target from resolveTarget. */
export async function connectToTarget({ projectId, isEmulator }) {
  if (isEmulator) await configureEmulators();
  const { initializeApp } = await import('firebase-admin/app');
  return initializeApp({ projectId });
}
