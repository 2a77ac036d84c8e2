import { LOGINS } from '../../dev/logins.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import { captureQueryStates } from '../support/browser/queryStates.js';
import { getButton, getField, getRow, getText, openProfileRow } from '../support/browser/steps.js';
import { createQueueFixture } from '../support/server/queueFactories.js';
import { getStackContext } from '../support/server/serverContext.js';

const LONG_NAME = 'Association des Femmes Artisanes de la Vallée du Drâa جمعية النساء الحرفيات';

const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(getStackContext());
test.afterEach(deleteQueuedPlaces);

function selectTab(page, tabName) {
  return page.getByRole('tab', { name: t(`moderation.tabs.${tabName}`) }).click();
}

async function openModeration(app, tabName) {
  await app.open({ user: LOGINS.moderator });
  await openProfileRow(app.page, 'profile.moderation');
  await selectTab(app.page, tabName);
}

test('the queues without entries', async ({ app, page }) => {
  await app.open({ user: LOGINS.moderator });
  await captureQueryStates(page, 'moderation-pending', () =>
    openProfileRow(page, 'profile.moderation'),
  );
  for (const tabName of ['reports', 'bookings', 'donations']) {
    await captureQueryStates(page, `moderation-${tabName}`, () => selectTab(page, tabName));
  }
});

test('Pending', async ({ app, page }) => {
  await openModeration(app, 'pending');
  await page.getByText('Omar Haddad').first().waitFor();
  await captureScreen(page, 'moderation-pending');

  await getRow(page, 'The Growers Coffee House').click();
  await getText(page, 'moderation.votes').waitFor();
  await captureScreen(page, 'moderation-place');
  await getText(page, 'moderation.history.empty').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-place-votes');

  await getButton(page, 'moderation.actions.reject.label').click();
  await getButton(page, 'voting.suggestions.duplicate').click();
  await captureScreen(page, 'moderation-reject');
});

test('Reports, Bookings and Team', async ({ app, page }) => {
  await openModeration(app, 'reports');
  await page.getByText('Mara Kovač').waitFor();
  await captureScreen(page, 'moderation-reports');
  await getButton(page, 'moderation.reports.uphold').first().click();
  await captureScreen(page, 'moderation-uphold');
  await getButton(page, 'common.close').click();

  await selectTab(page, 'team');
  await getRow(page, 'Amara Diallo').waitFor();
  await captureScreen(page, 'moderation-team');

  await selectTab(page, 'bookings');
  await getButton(page, 'moderation.bookings.confirm').first().waitFor();
  await captureScreen(page, 'moderation-bookings');
  await app.setIsOnline(false);
  await getButton(page, 'moderation.bookings.confirm').first().click();
  await getText(page, 'errors.offline').waitFor();
  await captureScreen(page, 'moderation-offline');
});

test('Places and the editor', async ({ app, page }) => {
  await createQueuedPlace({
    name: LONG_NAME,
    status: 'published',
    photoUrls: ['/photos/demo-nightCamp', '/photos/demo-nightSky'],
  });
  await openModeration(app, 'places');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'moderation-unconfirmed');
  await page.getByRole('searchbox').fill('femmes artisanes');
  await getRow(page, LONG_NAME).waitFor();
  await captureScreen(page, 'moderation-search');

  await getRow(page, LONG_NAME).click();
  await getButton(page, 'moderation.editor.title').click();
  await getField(page, 'placeForm.name').waitFor();
  await captureScreen(page, 'moderation-editor');
  await page.getByRole('checkbox', { name: t('moderation.editor.inAppBooking') }).click();
  await getButton(page, 'common.save').click();
  await captureScreen(page, 'moderation-editor-booking');

  await page.getByLabel(t('places.perNight')).fill('38');
  await getButton(page, 'common.save').click();
  await getButton(page, 'moderation.actions.unpublish.label').click();
  await getButton(page, 'reports.reasons.closed').click();
  await getButton(page, 'moderation.actions.unpublish.confirm').click();
  await getButton(page, 'moderation.actions.restore.label').waitFor();
  await captureScreen(page, 'moderation-unpublished');
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await getText(page, 'moderation.history.actions.edit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-history');
});

test('Donations', async ({ app, page }) => {
  await openModeration(app, 'donations');
  await getRow(page, 'School garden').waitFor();
  await captureScreen(page, 'moderation-donations');

  await getButton(page, 'moderation.donations.add').click();
  await getButton(page, 'common.save').click();
  await captureScreen(page, 'moderation-donation-errors');

  await getButton(page, 'common.back').click();
  await getRow(page, 'School garden').click();
  await getButton(page, 'common.delete').click();
  await captureScreen(page, 'moderation-donation-delete');
});
