import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { runWith } from 'firebase-functions/v1';
import { settleBookings } from './bookings/maintenance.js';
import { CALLABLES } from './callables.js';
import { handleFavouriteWritten } from './favourites/favouriteTrigger.js';
import { deleteAbandonedPhotos } from './photos/photoCleanup.js';
import { handlePlaceWritten } from './places/placeTrigger.js';
import { handleReportCreated } from './reports/reportQueue.js';
import { runCallable } from './runtime/runCallable.js';
import { handleFollowWritten } from './social/followTrigger.js';
import { handleAccountDeleted } from './users/accountDeletion.js';
import { handleAccountCreated, handleProfileUpdated } from './users/profiles.js';
import { createWebApp } from './web/createWebApp.js';
import { readWebSettings } from './web/webSettings.js';

const BACKGROUND_TIMEOUT_SECONDS = 540;

function createCallables(services, secrets) {
  return mapValues(CALLABLES, (callable, name) =>
    onCall({ secrets, ...callable.options }, (request) =>
      runCallable(services, { name, ...callable }, request),
    ),
  );
}

function createTriggers(services, secrets) {
  const options = { secrets, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS };
  const accounts = runWith({ ...options, failurePolicy: true }).auth.user();

  function createDocumentTrigger(onEvent, collectionId, handleEvent) {
    return onEvent({ ...options, retry: true, document: `${collectionId}/{id}` }, (event) => {
      const { before, after } = event.data;
      // Deleting a document that does not exist can still raise an event.
      if (!before.exists && !after.exists) return null;
      return handleEvent(services, {
        id: event.params.id,
        before: before.data(),
        after: after.data(),
      });
    });
  }

  return {
    onAccountCreated: accounts.onCreate((account) => handleAccountCreated(services, account)),
    onAccountDeleted: accounts.onDelete((account) => handleAccountDeleted(services, account)),
    onProfileUpdated: createDocumentTrigger(onDocumentUpdated, 'users', handleProfileUpdated),
    onPlaceWritten: createDocumentTrigger(onDocumentWritten, 'places', handlePlaceWritten),
    onFavouriteWritten: createDocumentTrigger(
      onDocumentWritten,
      'favourites',
      handleFavouriteWritten,
    ),
    onFollowWritten: createDocumentTrigger(onDocumentWritten, 'follows', handleFollowWritten),
    onReportCreated: onDocumentCreated(
      { ...options, retry: true, document: 'reports/{id}' },
      (event) => handleReportCreated(services, event.data.data()),
    ),
    settleBookings: onSchedule({ ...options, schedule: 'every 5 minutes' }, () =>
      settleBookings(services),
    ),
    deleteAbandonedPhotos: onSchedule({ ...options, schedule: 'every day 03:00' }, () =>
      deleteAbandonedPhotos(services),
    ),
  };
}

/**
 * Returns every Cloud Function by its deployed name. `secrets` names the Secret Manager values that
 * `paymentGateway` and `pushSender` read from the environment.
 */
export function createFunctions({ paymentGateway, pushSender, secrets = [] }) {
  const app = initializeApp();
  const services = { auth: getAuth(app), firestore: getFirestore(app), paymentGateway, pushSender };
  return {
    ...createCallables(services, secrets),
    ...createTriggers(services, secrets),
    web: onRequest({ cors: true }, createWebApp(services, readWebSettings(process.env))),
  };
}
