import { captureScreen, t, test } from '../support/browser/fixtures.js';

test('widgets and shortcuts', async ({ app, page }) => {
  await app.open({ path: '/widgets' });
  await page.getByText(t('widgets.noLocation.subtitle')).waitFor();
  await captureScreen(page, 'widgets-no-location');

  await page.getByRole('button', { name: t('widgets.location.enable'), exact: true }).click();
  await page.getByText(t('widgets.noLocation.subtitle')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'widgets');

  await page.getByText(t('shortcuts.phrases.activity', { town: 'Cusco' })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'widgets-shortcuts');
});
