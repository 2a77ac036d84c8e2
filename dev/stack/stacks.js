import firebaseConfig from '../../firebase.dev.json' with { type: 'json' };

export const LOOPBACK_HOST = '127.0.0.1';
export const FUNCTIONS_REGION = 'us-central1';

export function defineStack({ name, projectId, portOffset }) {
  const { auth, firestore, functions, hub } = firebaseConfig.emulators;
  return {
    name,
    projectId,
    portOffset,
    host: LOOPBACK_HOST,
    ports: {
      auth: auth.port + portOffset,
      firestore: firestore.port + portOffset,
      functions: functions.port + portOffset,
      hub: hub.port + portOffset,
      inspector: 9229 + portOffset,
      payments: 4242 + portOffset,
      metro: 8081 + portOffset,
      preview: 8082 + portOffset,
      geo: 8083 + portOffset,
    },
  };
}

/** A stack is one set of local servers. Each has its own ports, so they can run at the same time. */
export const STACKS = {
  dev: defineStack({ name: 'dev', projectId: 'demo-wendwell', portOffset: 0 }),
  test: defineStack({
    name: 'test',
    projectId: 'demo-wendwell-test',
    portOffset: Number(process.env.TEST_PORT_OFFSET ?? 10000),
  }),
  bench: defineStack({ name: 'bench', projectId: 'demo-wendwell-bench', portOffset: 20000 }),
};

/** Returns the origin of one server, where serverName is a key of stack.ports. */
export function getServerUrl(stack, serverName) {
  return `http://${stack.host}:${stack.ports[serverName]}`;
}

export function getFunctionUrl(stack, functionName) {
  return `${getServerUrl(stack, 'functions')}/${stack.projectId}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Returns the variables that point the Admin SDK, the seed and the tests at stack. */
export function getStackEnvironment(stack) {
  return {
    WENDWELL_STACK: stack.name,
    GCLOUD_PROJECT: stack.projectId,
    FIRESTORE_EMULATOR_HOST: `${stack.host}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${stack.host}:${stack.ports.auth}`,
    FUNCTIONS_EMULATOR_HOST: `${stack.host}:${stack.ports.functions}`,
    FIREBASE_EMULATOR_HUB: `${stack.host}:${stack.ports.hub}`,
    FAKE_PAYMENT_SERVICE_URL: getServerUrl(stack, 'payments'),
    METADATA_SERVER_DETECTION: 'none',
  };
}
