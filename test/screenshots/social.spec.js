import { LOGINS } from '../../dev/logins.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import { captureQueryStates } from '../support/browser/queryStates.js';
import { openProfileRow, openTab } from '../support/browser/steps.js';
import { createInvite, createUser } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';
import { createNotification } from '../support/social/factories.js';

const context = getStackContext();
const MARA = { id: 'mara', name: 'Mara Kovač' };

const tap = (page, name) => page.getByRole('button', { name }).first().click();
const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function openSocialTab(app, user) {
  await app.open({ user });
  await openTab(app.page, 'social');
}

test('the feed, people and profiles', async ({ app, page }) => {
  await openSocialTab(app, LOGINS.traveller);
  await waitForText(page, MARA.name);
  await captureScreen(page, 'social-feed');
  await page.getByTestId('feed').evaluate((list) => (list.scrollTop = 420));
  await captureScreen(page, 'social-feed-scrolled');

  await tap(page, t('people.find'));
  await waitForText(page, t('people.suggestionsTitle'));
  await captureScreen(page, 'people-suggested');
  await page.getByRole('searchbox').fill('zzz');
  await waitForText(page, t('people.noMatchTitle'));
  await captureScreen(page, 'people-no-match');

  await page.getByRole('searchbox').fill('kovac');
  await tap(page, MARA.name);
  await page
    .getByRole('button', { name: t('categories.activity') })
    .first()
    .waitFor();
  await captureScreen(page, 'people-profile');
  await tap(page, t('blocks.blockUser', MARA));
  await captureScreen(page, 'people-block');
  await tap(page, t('common.cancel'));
  await tap(page, t('stats.followers', { count: 2 }));
  await waitForText(page, 'Inès Laurent');
  await captureScreen(page, 'people-followers');

  await app.setIsOnline(false);
  await openSocialTab(app);
  await waitForText(page, MARA.name);
  await captureScreen(page, 'social-offline');
});

test('a new member and their notifications', async ({ app, page }) => {
  const user = await createUser(context, { displayName: 'Noor Haddad' });
  for (const [kind, placeId, placeName] of [
    ['placeRejected', 'lagoon-jet-tours', 'Lagoon Jet Tours'],
    ['bookingConfirmed', 'sawah-family-homestay', 'Sawah Family Homestay'],
    ['placePublished', 'dapur-desa-kitchen', 'Dapur Desa Kitchen'],
    ['followeePublished', 'bamboo-joinery-lodge', 'Bamboo Joinery Lodge'],
  ]) {
    await createNotification(context, user, { kind, placeId, placeName, actorName: MARA.name });
  }

  await openSocialTab(app, user);
  await waitForText(page, t('feed.suggestionsMessage'));
  await captureScreen(page, 'social-empty');
  await tap(page, t('notifications.title'));
  await waitForText(page, 'Lagoon Jet Tours');
  await captureScreen(page, 'notifications');
  await tap(page, t('notifications.settingsLabel'));
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'notifications-settings');

  await app.open({ path: `/invites/${await createInvite(context, MARA)}` });
  await tap(page, t('invites.acceptable.action'));
  await waitForText(page, t('invites.nowFollowing', MARA));
  await captureScreen(page, 'invite-accepted');

  await tap(page, MARA.name);
  await tap(page, t('blocks.blockUser', MARA));
  await page.getByRole('button', { name: t('blocks.block'), exact: true }).click();
  await waitForText(page, t('blocks.blockedMessage'));
  await captureScreen(page, 'people-blocked');

  await app.open();
  await openProfileRow(page, 'profile.settings');
  await tap(page, t('blocks.title'));
  await waitForText(page, t('blocks.unblock'));
  await captureScreen(page, 'people-blocked-list');
  await tap(page, t('blocks.unblockUser', MARA));
  await waitForText(page, t('blocks.emptyTitle'));
  await captureScreen(page, 'people-blocked-list-empty');
});

test('lists that are loading, failed and empty', async ({ app, page }) => {
  const user = await createUser(context, {
    displayName: 'Maximiliana Wolfeschlegelstein-Hausenber',
  });
  await app.open({ user });
  await captureQueryStates(page, 'social-feed', () => openTab(page, 'social'));
  await tap(page, t('notifications.title'));
  await waitForText(page, t('notifications.emptyTitle'));
  await captureScreen(page, 'notifications-empty');

  await app.open({ path: `/invites/${await createInvite(context, user)}` });
  await waitForText(page, t('invites.own.title'));
  await captureScreen(page, 'invite-own');
  await tap(page, user.displayName);
  await captureQueryStates(page, 'people-favourites', () =>
    page.getByRole('tab', { name: t('people.favourites.title') }).click(),
  );
  await captureQueryStates(page, 'people-followers', () =>
    tap(page, t('stats.followers', { count: 0 })),
  );
});

test('a guest with an invite', async ({ app, page }) => {
  await openSocialTab(app);
  await captureScreen(page, 'social-guest');
  await tap(page, t('invites.haveCode'));
  await captureScreen(page, 'invite-form');

  await page.getByLabel(t('invites.codeLabel')).fill('ABCD2345');
  await tap(page, t('invites.continue'));
  await waitForText(page, t('errors.inviteNotFound'));
  await captureScreen(page, 'invite-unknown');

  await page.getByLabel(t('invites.codeLabel')).fill(await createInvite(context, MARA));
  await tap(page, t('invites.continue'));
  await waitForText(page, t('invites.latestDiscoveries'));
  await captureScreen(page, 'invite-guest');

  await app.open({ path: '/nowhere' });
  await captureScreen(page, 'link-not-found');
});
