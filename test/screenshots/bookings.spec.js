import { LOGINS } from '../../dev/logins.js';
import { TEST_CARDS } from '../../dev/payments/testCards.js';
import {
  fillCard,
  getPayButton,
  selectDays,
  startBooking,
} from '../support/bookings/browserSteps.js';
import { getStackPaymentContext } from '../support/bookings/paymentContext.js';
import { captureScreen, t, test } from '../support/browser/fixtures.js';
import { captureQueryStates } from '../support/browser/queryStates.js';
import { getButton, getText, openProfileRow } from '../support/browser/steps.js';
import { callHandler } from '../support/server/callHandler.js';
import { findDocuments } from '../support/server/documents.js';
import { createModerator, createUser } from '../support/server/factories.js';

const context = getStackPaymentContext();

async function captureWithText(page, translationKey, name) {
  await getText(page, translationKey).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('booking and paying for a stay', async ({ app, page }) => {
  const user = await createUser(context);
  await app.open({ user, path: '/places/weavers-courtyard' });
  await getButton(page, 'places.book').click();
  await getButton(page, 'bookings.modes.in_app.continue').click();
  await captureWithText(page, 'errors.startDateRequired', 'booking-invalid');
  await getButton(page, 'bookings.nextMonth').click();
  await selectDays(page, [16, 19]);
  await captureScreen(page, 'booking-stay');

  await getButton(page, 'bookings.modes.in_app.continue').click();
  await captureWithText(page, 'payment.payByCard', 'payment');
  await getPayButton(page).click();
  await captureWithText(page, 'errors.cardHolderRequired', 'payment-invalid');
  await fillCard(page, TEST_CARDS.decline);
  await getPayButton(page).click();
  await captureWithText(page, 'payment.notCharged', 'payment-declined');

  await page.route('**/checkPayment', (route) => route.abort());
  await fillCard(page, TEST_CARDS.lostReply);
  await getPayButton(page).click();
  await captureWithText(page, 'payment.checkingTitle', 'payment-checking');
  await page.unroute('**/checkPayment');
  await page.getByText(t('bookingStatuses.requested')).waitFor();
  await page
    .getByText(t('payment.checked.booked', { placeName: 'Weavers’ Courtyard' }))
    .waitFor({ state: 'hidden' });
  await captureScreen(page, 'booking-sent');

  const [{ id: bookingId }] = await findDocuments(context, 'bookings', { userId: user.id });
  await callHandler(context, await createModerator(context), 'decideBooking', {
    bookingId,
    decision: 'decline',
  });
  await page.getByText(t('bookingStatuses.requested')).click();
  await captureWithText(page, 'bookings.explanations.host.title', 'booking-detail-declined');
});

test('booking a table', async ({ app, page }) => {
  await app.open({ user: LOGINS.traveller, path: '/places/temple-kitchen-shojin' });
  await startBooking(page, [12]);
  await getButton(page, 'bookings.modes.in_app.continue').click();
  await captureWithText(page, 'errors.timeRequired', 'booking-table-invalid');
  await page.getByRole('combobox', { name: t('bookings.time') }).selectOption('19:30');
  await page.getByRole('button', { name: t('bookings.modes.in_app.note') }).click();
  await page.getByLabel(t('bookings.yourNote')).fill('One of us is allergic to sesame.');
  await captureScreen(page, 'booking-note');
  await getButton(page, 'common.done').click();
  await app.setIsOnline(false);
  await captureWithText(page, 'errors.offline', 'booking-offline');
});

test('booking a place again', async ({ app, page }) => {
  await app.open({ user: LOGINS.traveller, path: '/places/sawah-family-homestay' });
  await startBooking(page, [5, 9]);
  await captureWithText(page, 'bookings.alreadyBooked', 'booking-again');
  await getButton(page, 'bookings.modes.in_app.continue').click();
  await captureWithText(page, 'payment.payByCard', 'payment-again');
});

test('booking with a partner', async ({ app, page }) => {
  await app.open({ user: await createUser(context), path: '/places/bamboo-joinery-lodge' });
  await startBooking(page, [5, 9]);
  await captureScreen(page, 'booking-partner');
  await getButton(page, 'bookings.modes.partner_link.continue').click();
  await captureWithText(page, 'bookings.explanations.referred.title', 'booking-detail-referred');
});

test('my bookings', async ({ app, page }) => {
  await app.open({ user: LOGINS.traveller });
  await openProfileRow(page, 'bookings.myBookings');
  await captureWithText(page, 'bookings.groups.upcoming', 'my-bookings');

  await page.getByRole('button', { name: 'Dapur Desa Kitchen' }).click();
  await captureScreen(page, 'booking-detail-confirmed');
  await getButton(page, 'common.back').click();
  await page.getByRole('button', { name: 'Sawah Family Homestay' }).click();
  await captureScreen(page, 'booking-detail-requested');
  await getButton(page, 'bookings.cancelRequest').click();
  await captureScreen(page, 'booking-cancel');
  await getButton(page, 'bookings.keepRequest').click();
  await getButton(page, 'common.back').click();
  await app.setIsOnline(false);
  await captureScreen(page, 'my-bookings-offline');
});

test('my bookings without any', async ({ app, page }) => {
  await app.open({ user: await createUser(context) });
  await captureQueryStates(page, 'my-bookings', () => openProfileRow(page, 'bookings.myBookings'));
});
