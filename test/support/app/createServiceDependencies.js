import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { connectToStack } from '../../../dev/connectToStack.js';
import { STACKS } from '../../../dev/stack/stacks.js';
import { createFakeFiles, createFakeStorage } from './fakeStorage.js';

export function signInAs({ firebaseClient }, { email, password }) {
  return signInWithEmailAndPassword(firebaseClient.auth, email, password);
}

/** Returns what a service needs without React: the real Firebase client, and in-memory storage. */
export async function createServiceDependencies({
  user,
  stack = STACKS.test,
  projectId = stack.projectId,
} = {}) {
  const dependencies = {
    ...connectToStack(
      { ...stack, projectId },
      { authPersistence: inMemoryPersistence, appName: randomUUID() },
    ),
    storage: createFakeStorage(),
    files: createFakeFiles(),
  };
  if (user) await signInAs(dependencies, user);
  return dependencies;
}
