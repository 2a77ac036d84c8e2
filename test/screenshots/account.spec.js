import { LOGINS } from '../../dev/logins.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import {
  getButton,
  getField,
  getRow,
  getText,
  openProfileRow,
  openTab,
  refuseRequests,
} from '../support/browser/steps.js';
import { createUser } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

test('Sign-in and sign-up', async ({ app, page }) => {
  await app.open();
  await openTab(page, 'profile');
  await captureScreen(page, 'profile-guest');

  await getButton(page, 'auth.signIn').click();
  await getField(page, 'auth.email').fill('ines@example.com');
  await getField(page, 'auth.password').fill('not-the-password');
  await getButton(page, 'auth.signIn').click();
  await getText(page, 'errors.credentialsInvalid').waitFor();
  await captureScreen(page, 'auth-sign-in');

  await getButton(page, 'auth.forgotPassword').click();
  await captureScreen(page, 'auth-reset');
  await getButton(page, 'auth.sendResetLink').click();
  await getText(page, 'auth.resetSentTitle').waitFor();
  await captureScreen(page, 'auth-reset-sent');

  await getButton(page, 'auth.backToSignIn').click();
  await getButton(page, 'auth.createAnAccount').click();
  await getButton(page, 'auth.createAccount').click();
  await captureScreen(page, 'auth-sign-up');

  for (const pageName of ['guidelines', 'privacy']) {
    await getRow(page, t(`${pageName}.title`)).click();
    await captureScreen(page, `auth-${pageName}`);
    await getButton(page, 'common.back').click();
  }
});

test('My Profile', async ({ app, page }) => {
  await app.open({ user: LOGINS.traveller });
  await openTab(page, 'profile');
  await getButton(page, 'common.edit').waitFor();
  await captureScreen(page, 'profile');

  await getButton(page, 'common.edit').click();
  await getField(page, 'profile.bio').fill('Night trains and market kitchens.');
  await captureScreen(page, 'profile-edit');
  await getButton(page, 'common.back').click();
  await captureScreen(page, 'profile-discard');
  await getButton(page, 'discard.confirm').click();

  await getRow(page, t('favourites.title')).click();
  await captureScreen(page, 'favourites');
  await getButton(page, 'favourites.share').click();
  await captureScreen(page, 'favourites-share');
  await getButton(page, 'common.close').click();
  await getButton(page, 'common.back').click();

  await getRow(page, t('profile.settings')).click();
  await captureScreen(page, 'profile-settings');
  await getRow(page, t('deleteAccount.title')).click();
  await captureScreen(page, 'profile-delete');
});

test('A new member', async ({ app, page }) => {
  const user = await createUser(getStackContext(), { displayName: 'Noor Haddad' });
  await refuseRequests(page);
  await app.open({ user });
  await openTab(page, 'profile');
  await getText(page, 'profile.loadFailed').waitFor();
  await captureScreen(page, 'profile-error');

  await page.unrouteAll();
  await app.open();
  await openProfileRow(page, 'favourites.title');
  await getText(page, 'favourites.emptyTitle').waitFor();
  await captureScreen(page, 'favourites-empty');
});
