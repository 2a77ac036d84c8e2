import { expect, t, test } from '../support/browser/fixtures.js';
import { getButton, getField, getRow, getText, openProfileRow } from '../support/browser/steps.js';
import { findDocuments, readDocument } from '../support/server/documents.js';
import { createId } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

test('a traveller signs up, favourites offline, reconnects and deletes the account', async ({
  app,
  page,
}) => {
  const context = getStackContext();
  const email = `${createId()}@wendwell.test`;
  const password = 'test-password';
  await app.setLocation();
  await app.open();

  await getButton(page, 'favourites.add', { name: 'Sawah Family Homestay' }).click();
  await getButton(page, 'auth.createAnAccount').click();
  await getField(page, 'auth.displayName').fill('Mei Tanaka');
  await getField(page, 'auth.email').fill(email);
  await getField(page, 'auth.password').fill(password);
  await getButton(page, 'auth.createAccount').click();
  await getButton(page, 'favourites.remove', { name: 'Sawah Family Homestay' }).waitFor();
  const { uid: userId } = await context.auth.getUserByEmail(email);
  const findFavourites = () => findDocuments(context, 'favourites', { userId });
  await expect.poll(findFavourites).toHaveLength(1);

  await app.setIsOnline(false);
  await getButton(page, 'favourites.add', { name: 'Dapur Desa Kitchen' }).click();
  await getButton(page, 'favourites.remove', { name: 'Dapur Desa Kitchen' }).waitFor();
  expect(await findFavourites()).toHaveLength(1);
  await app.setIsOnline(true);
  await expect.poll(findFavourites).toHaveLength(2);

  await openProfileRow(page, 'profile.settings');
  await getRow(page, t('deleteAccount.title')).click();
  await getField(page, 'auth.password').fill(password);
  await getButton(page, 'deleteAccount.submit').click();
  await getButton(page, 'deleteAccount.confirm').click();

  await expect(getText(page, 'profile.guestTitle')).toBeVisible();
  await expect.poll(findFavourites).toEqual([]);
  await expect.poll(() => readDocument(context, `users/${userId}`)).toBeUndefined();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
});
