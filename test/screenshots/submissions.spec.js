import { captureScreen, t, test } from '../support/browser/fixtures.js';
import {
  fillPlaceForm,
  getButton,
  getField,
  getRow,
  getText,
  openProfileRow,
} from '../support/browser/steps.js';
import { createPlace, createUser, exhaustQuota } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

const PLACE_NAME = "Reef Fishers' Boat Trips";

test('Add Place', async ({ app, page }) => {
  const context = getStackContext();
  const user = await createUser(context);
  const duplicate = await createPlace(context, {
    name: 'Reef Fishers Boat Trip',
    category: 'activity',
    status: 'pending',
  });
  await app.open({ user });
  await openProfileRow(page, 'submissions.title');
  await getText(page, 'submissions.emptyTitle').waitFor();
  await captureScreen(page, 'submissions-empty');

  await getButton(page, 'submissions.addFirst').click();
  await getButton(page, 'placeForm.movePin').waitFor();
  await getButton(page, 'submissions.submit').click();
  await captureScreen(page, 'add-errors');

  await fillPlaceForm(app, PLACE_NAME);
  await page.getByRole('checkbox', { name: t('impactTags.local-owned.label') }).click();
  await captureScreen(page, 'add-filled');
  await getField(page, 'placeForm.town').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-location');

  await getButton(page, 'submissions.submit').click();
  await getText(page, 'submissions.duplicateTitle').waitFor();
  await captureScreen(page, 'add-duplicate');

  const uploadRoutePromise = new Promise((resolve) =>
    page.route('**/uploadPhoto', resolve, { times: 1 }),
  );
  await getButton(page, 'submissions.submitAnyway').click();
  const uploadRoute = await uploadRoutePromise;
  await captureScreen(page, 'add-sending');

  await uploadRoute.continue();
  await getText(page, 'submissions.thanks').waitFor();
  await captureScreen(page, 'add-thanks');

  await getButton(page, 'submissions.viewAll').click();
  await getButton(page, 'submissions.withdraw').click();
  await captureScreen(page, 'submissions-withdraw');

  // Leaves the review queue as it was, for the other screenshots.
  await getButton(page, 'submissions.withdrawPlace').click();
  await getText(page, 'submissions.emptyTitle').waitFor();
  await context.firestore.doc(`reviewQueue/${duplicate.id}`).delete();
  await context.firestore.doc(`places/${duplicate.id}`).delete();
});

test('Add Place without location or a connection', async ({ app, page }) => {
  const context = getStackContext();
  const user = await createUser(context);
  await exhaustQuota(context, user, 'uploadPhoto', 100);
  await createPlace(context, {
    name: 'Canyon View Camp',
    status: 'rejected',
    submittedBy: user.id,
    photoUrls: ['/photos/demo-nightCamp'],
    rejectReason: 'Please say who runs the camp and how the village benefits.',
  });
  await app.setLocation({ permission: 'denied' });
  await app.open({ user });
  await getText(page, 'explore.fromMapCenter').waitFor();
  await app.setIsOnline(false);
  await getButton(page, 'places.addPlace').click();
  await page.getByRole('searchbox').fill('ubud');
  await captureScreen(page, 'add-pin-search');

  await page.getByRole('searchbox').press('Enter');
  await captureScreen(page, 'add-pin');
  await getButton(page, 'placeForm.usePin').click();

  await fillPlaceForm(app, PLACE_NAME);
  await getField(page, 'placeForm.address').fill('Jalan Pantai');
  await getButton(page, 'country.label').click();
  await page.getByRole('searchbox').fill('ind');
  await captureScreen(page, 'add-country');
  await page.getByRole('radio', { name: /^Indon/ }).click();

  await getButton(page, 'submissions.submit').click();
  await getText(page, 'submissions.queuedTitle').waitFor();
  await captureScreen(page, 'add-queued');

  await app.setIsOnline(true);
  await getText(page, 'submissions.refusedTitle').waitFor();
  await captureScreen(page, 'add-refused');

  await getButton(page, 'submissions.viewAll').click();
  await getRow(page, 'Canyon View Camp').waitFor();
  await captureScreen(page, 'submissions');
});
