import { expect, t, test } from '../support/browser/fixtures.js';
import { getButton, getField, getRow, getText, openTab } from '../support/browser/steps.js';
import { callHandler } from '../support/server/callHandler.js';
import { createId, createModerator, createPlace, createUser } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

const context = getStackContext();

test("a friend who joins by invite hears of the inviter's next place", async ({
  app,
  secondApp,
}) => {
  const inviter = await createUser(context);
  const name = inviter.displayName;
  const place = await createPlace(context, {
    status: 'pending',
    submittedBy: inviter.id,
    town: 'Nuuk',
    countryCode: 'GL',
    lat: 64.18,
    lng: -51.72,
  });
  const friendPage = secondApp.page;

  const invitePath = await test.step('the inviter shares their link', async () => {
    await app.open({ user: inviter });
    await openTab(app.page, 'social');
    await getRow(app.page, t('invites.cardTitle')).click();
    const url = await app.page.getByRole('dialog').getByText('/invites/').textContent();
    return url.slice(url.indexOf('/invites/'));
  });

  await test.step('the friend signs up and follows the inviter', async () => {
    await secondApp.open({ path: invitePath });
    await getButton(friendPage, 'invites.guest.action').click();
    await getField(friendPage, 'auth.displayName').fill('Noor Haddad');
    await getField(friendPage, 'auth.email').fill(`${createId()}@wendwell.test`);
    await getField(friendPage, 'auth.password').fill('a long password');
    await getButton(friendPage, 'auth.createAccount').click();
    await expect(
      getButton(friendPage, 'people.following.accessibilityLabel', { name }),
    ).toBeVisible();
  });

  await test.step('the friend turns notifications on', async () => {
    const registration = friendPage.waitForResponse(/registerDeviceToken/);
    await getButton(friendPage, 'notifications.prompt.action').click();
    await registration;
    await getButton(friendPage, 'invites.following.action').click();
  });

  await test.step('the publication reaches the feed and the notifications', async () => {
    const moderator = await createModerator(context);
    await callHandler(context, moderator, 'moderatePlace', {
      placeId: place.id,
      action: 'publish',
    });

    await expect(getRow(friendPage, place.name)).toBeVisible();
    await getButton(friendPage, 'notifications.unreadLabel', { badge: 1 }).click();
    await getText(friendPage, 'notifications.kinds.followeePublished', { name }).click();
    await expect(friendPage.getByText(place.description)).toBeVisible();
  });
});
