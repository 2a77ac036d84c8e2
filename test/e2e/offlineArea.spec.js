import { expect, test } from '../support/browser/fixtures.js';
import { getButton, getRow, getText, refuseRequests, searchFor } from '../support/browser/steps.js';
import { findDocuments } from '../support/server/documents.js';
import { getStackContext } from '../support/server/serverContext.js';

test('a saved area opens a place that was never viewed, with its photo, without the server', async ({
  app,
  page,
}) => {
  // Not one of the five places nearest to the user, which locate caches anyway.
  const [place] = await findDocuments(getStackContext(), 'places', {
    name: 'Bamboo Joinery Lodge',
  });
  await app.setLocation();
  await app.open();
  await page.getByText(/places near Ubud/).waitFor();
  await getButton(page, 'offlineAreas.saveThisArea').click();
  await getButton(page, 'offlineAreas.download').click();
  await getButton(page, 'offlineAreas.update').waitFor();

  await refuseRequests(page);
  await app.open();
  await getText(page, 'common.offline').waitFor();
  await searchFor(page, 'bamboo joinery');
  await getRow(page, place.name).click();

  await expect(page.getByText(place.description)).toBeVisible();
  const photo = page
    .getByRole('button', { name: /^Open photo 1/ })
    .locator('img')
    .first();
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
