import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createModerator, createUser, createVoter } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

/** Resolves to whether the rules allow `operation`, a promise from the client SDK. */
export function isAllowed(operation) {
  return operation.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}

export const EVERYONE = ['guest', 'otherUser', 'voter', 'moderator', 'owner'];
export const SIGNED_IN_USERS = EVERYONE.slice(1);

/** Loads firestore.rules into a new project, with one user for each name in EVERYONE. */
export function setUpRules() {
  const context = createIsolatedContext();
  const users = { guest: null };
  const clientsByUser = new Map();
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: context.projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    users.otherUser = await createUser(context, { publishedPlaceCount: 4 });
    users.voter = await createVoter(context);
    users.moderator = await createModerator(context);
    users.owner = await createUser(context);
  });
  afterAll(() => environment.cleanup());

  function getClient(user) {
    if (!clientsByUser.has(user)) {
      const clientContext = user
        ? environment.authenticatedContext(user.id, { role: user.role })
        : environment.unauthenticatedContext();
      clientsByUser.set(user, clientContext.firestore());
    }
    return clientsByUser.get(user);
  }

  /** Runs `operation(client)` as each of EVERYONE, in order, and returns those who were allowed. */
  async function findAllowedUsers(operation) {
    const allowedNames = [];
    for (const name of EVERYONE) {
      if (await isAllowed(operation(getClient(users[name])))) allowedNames.push(name);
    }
    return allowedNames;
  }

  async function createDeletedUser() {
    const user = await createUser(context);
    await context.firestore.doc(`deletedUsers/${user.id}`).set({ expiresAt: new Date() });
    return user;
  }

  return { context, users, getClient, findAllowedUsers, createDeletedUser };
}
