import { TEST_CARDS } from '../../dev/payments/testCards.js';
import { createBookablePlace, createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { fillCard, getPayButton, startBooking } from '../support/bookings/browserSteps.js';
import { getStackPaymentContext } from '../support/bookings/paymentContext.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getButton, openProfileRow } from '../support/browser/steps.js';
import { createUser } from '../support/server/factories.js';

const context = getStackPaymentContext();

test('a traveller pays with 3-D Secure, cancels and is refunded', async ({ app, page }) => {
  const place = await createBookablePlace(context, { refundPercent: 50 });
  await app.open({ user: await createUser(context), path: `/places/${place.id}` });
  await startBooking(page, [19, 22]);
  await getButton(page, 'bookings.modes.in_app.continue').click();
  await fillCard(page, TEST_CARDS.threeDSecure);

  const [bankPage] = await Promise.all([page.waitForEvent('popup'), getPayButton(page).click()]);
  await bankPage.getByRole('button', { name: 'Approve' }).click({ noWaitAfter: true });
  await getButton(page, 'bookings.seeMyBookings').click();
  await page.getByRole('button', { name: place.name }).click();
  await getButton(page, 'bookings.cancelRequest').click();
  await getButton(page, 'bookings.confirmCancel').click();

  await expect(page.getByText(/^Refunded\s*€57\.00$/)).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a stay keeps its dates', async ({ app, page }) => {
      const { user, place, bookingId } = await createPaidBooking(context);
      await context.firestore
        .doc(`bookings/${bookingId}`)
        .update({ startDate: '2030-04-10', endDate: '2030-04-12' });
      await app.open({ user, path: `/places/${place.id}` });

      await startBooking(page, [10, 12]);
      await expect(page.getByText(/^10 \w+ – 12 .*2\snights$/)).toBeVisible();
      await getButton(page, 'common.back').click();
      await getButton(page, 'common.back').click();
      await openProfileRow(page, 'bookings.myBookings');

      await expect(page.getByRole('button', { name: '10 Apr – 12 Apr' })).toBeVisible();
    });
  });
}
