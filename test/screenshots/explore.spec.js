import { captureScreen, t, test } from '../support/browser/fixtures.js';
import {
  dragMap,
  getButton,
  getRow,
  getText,
  openProfileRow,
  refuseRequests,
  searchFor,
  stallRequests,
} from '../support/browser/steps.js';

const HOMESTAY = 'Sawah Family Homestay';

test('Explore', async ({ app, page }) => {
  await app.open();
  await getText(page, 'explore.fromMapCenter').waitFor();
  await captureScreen(page, 'explore-world');

  await getButton(page, 'explore.locate').click();
  await getText(page, 'explore.nearestFirst').waitFor();
  await captureScreen(page, 'explore-nearby');

  await getText(page, 'explore.nearestFirst').click();
  await captureScreen(page, 'explore-list');
  await getText(page, 'explore.nearestFirst').click();

  await page.getByRole('radio', { name: t('categories.restaurant') }).click();
  await dragMap(page);
  await app.setIsOnline(false);
  await getButton(page, 'explore.searchThisArea').waitFor();
  await captureScreen(page, 'explore-offline');
});

test('Explore without places', async ({ app, page }) => {
  await stallRequests(page);
  await app.open();
  await captureScreen(page, 'explore-loading');

  await refuseRequests(page);
  await app.open();
  await getText(page, 'explore.loadFailed').waitFor();
  await captureScreen(page, 'explore-error');

  await page.unrouteAll();
  await app.open({ path: '/explore?locationQuery=Yakutsk' });
  await getText(page, 'explore.noPlaces').waitFor();
  await captureScreen(page, 'explore-empty');

  await app.setLocation({ permission: 'denied' });
  await app.open({ path: '/explore?locationQuery=Xqzzyx' });
  await getText(page, 'places.locationNotFound', { query: 'Xqzzyx' }).waitFor();
  await captureScreen(page, 'explore-unknown-town');

  await getButton(page, 'common.close').click();
  await getButton(page, 'explore.locate').click();
  await captureScreen(page, 'explore-location-denied');
});

test('Search', async ({ app, page }) => {
  await app.setLocation();
  await app.open();
  await searchFor(page, 'ubud');
  await getRow(page, HOMESTAY).waitFor();
  await captureScreen(page, 'search-results');

  await page.getByRole('searchbox').press('Enter');
  await getButton(page, 'placeForm.category').click();
  await page.getByRole('radio', { name: t('categories.accommodation') }).click();
  await captureScreen(page, 'search-filters');

  await getButton(page, 'common.close').click();
  await page.getByRole('searchbox').fill('underwater bowling');
  await captureScreen(page, 'search-empty');

  await getButton(page, 'search.clearFilters').click();
  await getButton(page, 'common.clearSearch').click();
  await captureScreen(page, 'search-start');
});

test('Offline areas', async ({ app, page }) => {
  await app.open();
  await openProfileRow(page, 'offlineAreas.title');
  await captureScreen(page, 'areas-empty');

  await getButton(page, 'offlineAreas.openMap').click();
  await getButton(page, 'offlineAreas.saveThisArea').click();
  await captureScreen(page, 'areas-too-large');

  await getButton(page, 'offlineAreas.backToMap').click();
  await getButton(page, 'explore.locate').click();
  await getText(page, 'explore.nearestFirst').waitFor();
  await getButton(page, 'offlineAreas.saveThisArea').click();
  await captureScreen(page, 'areas-offer');

  const stalledRoutes = [];
  await page.route('**/thumbnail', (route) => stalledRoutes.push(route), { times: 1 });
  await getButton(page, 'offlineAreas.download').click();
  await captureScreen(page, 'areas-downloading');

  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await getText(page, 'offlineAreas.failed').waitFor();
  await captureScreen(page, 'areas-failed');

  await getButton(page, 'offlineAreas.resume').click();
  await getButton(page, 'offlineAreas.update').waitFor();
  await getButton(page, 'common.done').click();
  await openProfileRow(page, 'offlineAreas.title');
  await captureScreen(page, 'areas-list');
});
