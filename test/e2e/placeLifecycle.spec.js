import { LOGINS } from '../../dev/logins.js';
import { updateMatches } from '../../functions/runtime/queries.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  fillPlaceForm,
  getButton,
  getRow,
  getText,
  openProfileRow,
  openTab,
  searchFor,
} from '../support/browser/steps.js';
import { createId, createUser, createVoter } from '../support/server/factories.js';
import { QUEUE_FRONT_TIME } from '../support/server/queueFactories.js';
import { getStackContext } from '../support/server/serverContext.js';

async function skipToPlace(page, name) {
  for (let number = 1; ; number += 1) {
    await page.getByText(new RegExp(`^${number} of `)).waitFor();
    if (await page.getByRole('heading', { name }).isVisible()) return;
    await getButton(page, 'voting.skip').click();
  }
}

test('a place goes from submission through vote, publication and report to unpublishing', async ({
  app,
  page,
  secondApp: moderatorApp,
}) => {
  const context = getStackContext();
  const [submitter, voter] = await Promise.all([createUser(context), createVoter(context)]);
  const name = `Coral Trips ${createId()}`;
  const moderatorPage = moderatorApp.page;
  const queueCard = moderatorPage.getByRole('group', { name });

  await test.step('a traveller submits it', async () => {
    await app.open({ user: submitter });
    await getButton(page, 'places.addPlace').click();
    await getButton(page, 'placeForm.movePin').waitFor();
    await fillPlaceForm(app, name);
    await getButton(page, 'submissions.submit').click();
    await expect(getText(page, 'submissions.thanks')).toBeVisible();
  });

  await test.step('a voter approves it', async () => {
    const ownPlaces = context.firestore
      .collection('places')
      .where('submittedBy', '==', submitter.id);
    await updateMatches(ownPlaces, { createdAt: QUEUE_FRONT_TIME });
    await app.open({ user: voter });
    await openTab(page, 'social');
    await getRow(page, 'Validate places').click();
    await skipToPlace(page, name);
    await getButton(page, 'voting.approve').click();
    await expect(page.getByRole('heading', { name })).toBeHidden();
  });

  await test.step('a moderator sees the vote and publishes it', async () => {
    await moderatorApp.open({ user: LOGINS.moderator });
    await openProfileRow(moderatorPage, 'profile.moderation');
    await expect(queueCard).toContainText('1 approve · 0 reject');
    await getButton(queueCard, 'moderation.actions.publish.label').click();
    await expect(queueCard).toBeHidden();
  });

  await test.step('the voter finds it and reports it as closed', async () => {
    await app.open();
    await searchFor(page, name);
    await getRow(page, name).click();
    await getButton(page, 'places.report').click();
    await page.getByRole('radio', { name: 'Closed' }).click();
    await getButton(page, 'reports.send').click();
    await expect(getText(page, 'reports.received')).toBeVisible();
  });

  await test.step('the moderator upholds the report', async () => {
    await moderatorPage.getByRole('tab', { name: 'Reports' }).click();
    await getButton(queueCard, 'moderation.reports.uphold').click();
    await getButton(moderatorPage, 'moderation.reports.confirmUphold').click();
    await expect(queueCard).toBeHidden();
  });

  await test.step('the submitter sees why, and Search no longer finds it', async () => {
    await app.open({ user: submitter });
    await openProfileRow(page, 'submissions.title');
    await expect(getText(page, 'placeStatuses.unpublished')).toBeVisible();
    await expect(page.getByText('Closed.')).toBeVisible();
    await getButton(page, 'common.back').click();
    await openTab(page, 'explore');
    await searchFor(page, name);
    await expect(getText(page, 'explore.noPlaces')).toBeVisible();
  });
});
