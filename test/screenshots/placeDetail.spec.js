import { LOGINS } from '../../dev/logins.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import {
  getButton,
  getRow,
  getText,
  refuseRequests,
  searchFor,
  stallRequests,
} from '../support/browser/steps.js';
import { createPlace } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

test('Place Detail', async ({ app, page }) => {
  await app.setLocation();
  await app.open({ user: LOGINS.moderator, path: '/places/sawah-family-homestay' });
  await getButton(page, 'places.book').waitFor();
  await captureScreen(page, 'place');

  await getButton(page, 'places.openPhoto', { number: 1, total: 4 }).click();
  await captureScreen(page, 'place-photos');
  await getButton(page, 'common.close').click();

  await getRow(page, t('impactTags.local-owned.label')).click();
  await captureScreen(page, 'place-tags');
  await getButton(page, 'common.close').click();

  await getButton(page, 'visits.iWasHere').scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-scrolled');

  await getButton(page, 'visits.iWasHere').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'place-confirm-visit');
});

test('Place Detail without its document', async ({ app, page }) => {
  await app.open({ path: '/places/closed-long-ago' });
  await getText(page, 'places.removedTitle').waitFor();
  await captureScreen(page, 'place-removed');

  await getButton(page, 'places.explore').click();
  await searchFor(page, 'dapur desa');
  await getRow(page, 'Dapur Desa Kitchen').waitFor();
  await stallRequests(page);
  await page.route('**/photos/**', (route) => route.continue());
  await getRow(page, 'Dapur Desa Kitchen').click();
  await captureScreen(page, 'place-loading');

  await refuseRequests(page);
  await app.setIsOnline(false);
  await app.open({ path: '/places/bamboo-joinery-lodge' });
  await getText(page, 'places.detailsFailed').waitFor();
  await captureScreen(page, 'place-offline');
});

test('Long names and other scripts', async ({ app, page }) => {
  const names = [
    'Historic Centre, Archaeological Site and Terraced Gardens of the Old Silk Market',
    'مطعم التعاونية النسائية للطبخ التقليدي',
    '京都町家民宿 みどりの家',
  ];
  const fields = { town: 'Ilulissat', countryCode: 'GL', lat: 69.22, lng: -51.1, isImported: true };
  const categories = ['activity', 'restaurant', 'accommodation'];
  for (const [index, name] of names.entries()) {
    await createPlace(getStackContext(), { ...fields, name, category: categories[index] });
  }

  await app.open();
  await searchFor(page, 'ilulissat');
  await getRow(page, names[0]).waitFor();
  await captureScreen(page, 'search-scripts');

  await getRow(page, names[0]).click();
  await getButton(page, 'visits.iWasHere').waitFor();
  await captureScreen(page, 'place-imported');
});
