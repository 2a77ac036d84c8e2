import { LOGINS } from '../../dev/logins.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import { captureQueryStates } from '../support/browser/queryStates.js';
import {
  getButton,
  getField,
  getRow,
  getText,
  openProfileRow,
  openTab,
} from '../support/browser/steps.js';
import { createUser, createVoter } from '../support/server/factories.js';
import { createQueueFixture } from '../support/server/queueFactories.js';
import { getStackContext } from '../support/server/serverContext.js';

const context = getStackContext();
const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(context);
test.afterEach(deleteQueuedPlaces);

test('the Validate places card below the threshold', async ({ app, page }) => {
  await app.open({ user: LOGINS.traveller });
  await openTab(page, 'social');
  await getText(page, 'voting.addMore', { count: 1 }).waitFor();
  await captureScreen(page, 'voting-locked');

  await getButton(page, 'voting.howItWorks').click();
  await captureScreen(page, 'voting-how');
});

test('Voting Queue', async ({ app, page }) => {
  const voter = await createVoter(context);
  await app.open({ user: voter });
  await openTab(page, 'social');
  await getText(page, 'voting.canVote').waitFor();
  await captureScreen(page, 'voting-unlocked');

  await captureQueryStates(page, 'voting', () => getRow(page, t('voting.title')).click());
  await getButton(page, 'voting.checkAgain').click();
  await getButton(page, 'voting.approve').waitFor();
  await captureScreen(page, 'voting-queue');

  await getButton(page, 'voting.approve').click();
  await page.getByRole('heading', { name: 'Lagoon Jet Tours' }).waitFor();
  await getButton(page, 'voting.reject').click();
  await getButton(page, 'voting.confirmReject').click();
  await captureScreen(page, 'voting-reason');

  await getButton(page, 'voting.suggestions.noImpact').click();
  await getButton(page, 'voting.confirmReject').click();
  await page.getByRole('heading', { name: 'Wool Mill' }).waitFor();
  await getRow(page, t('voting.ownVotes')).click();
  await getText(page, 'voting.youRejected').waitFor();
  await captureScreen(page, 'voting-own-votes');

  await getRow(page, 'Lagoon Jet Tours').click();
  await captureScreen(page, 'voting-change');
  await app.setIsOnline(false);
  await captureScreen(page, 'voting-offline');

  // Deleting the account removes its votes from the seeded tallies.
  await context.auth.deleteUser(voter.id);
});

test('Report Place', async ({ app, page }) => {
  const place = await createQueuedPlace({
    name: 'Terrace Rooms',
    status: 'published',
    photoUrls: ['/photos/demo-bedroom'],
  });
  await app.open({ user: await createUser(context), path: `/places/${place.id}` });
  await getButton(page, 'places.report').click();
  await getButton(page, 'reports.send').click();
  await captureScreen(page, 'report-error');

  await page.getByRole('radio', { name: t('reports.reasons.closed') }).click();
  await getField(page, 'reports.comment').fill('The family has moved away and the rooms are shut.');
  await app.setIsOnline(false);
  await captureScreen(page, 'report-offline');

  await app.setIsOnline(true);
  await getButton(page, 'reports.send').click();
  await getText(page, 'reports.received').waitFor();
  await captureScreen(page, 'report-received');

  await getButton(page, 'common.done').click();
  await getButton(page, 'places.report').click();
  await getText(page, 'reports.alreadyOpen').waitFor();
  await captureScreen(page, 'report-already-open');
});

test('Our impact', async ({ app, page }) => {
  await app.open();
  await captureQueryStates(page, 'impact', () => openProfileRow(page, 'profile.ourImpact'));

  await app.open();
  await openProfileRow(page, 'profile.ourImpact');
  await getText(page, 'impact.givenSoFar').waitFor();
  await captureScreen(page, 'impact-report');
  await app.setIsOnline(false);
  await page.getByRole('radio', { name: 'USD' }).click();
  await captureScreen(page, 'impact-offline');
});
