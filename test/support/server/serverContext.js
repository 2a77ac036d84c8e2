import '../../../dev/functions/requireEmulators.js';
import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

function createRecordingPushSender() {
  const sentMessages = [];
  return {
    sentMessages,
    async send(messages) {
      sentMessages.push(...messages);
      return { invalidTokens: [] };
    },
  };
}

function createServerContext(projectId) {
  const app = initializeApp({ projectId }, randomUUID());
  return {
    projectId,
    auth: getAuth(app),
    firestore: getFirestore(app),
    pushSender: createRecordingPushSender(),
  };
}

/** Returns the handlers' context for the running stack's project, where triggers fire. */
export const getStackContext = once(() => createServerContext(process.env.GCLOUD_PROJECT));

/** Returns the handlers' context for a new, empty project, where no trigger fires. */
export function createIsolatedContext() {
  return createServerContext(`demo-${randomUUID().slice(0, 18)}`);
}
