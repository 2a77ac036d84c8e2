import { screen } from '@testing-library/react-native';
import { formatFullDate } from '../../../bookings/services/bookingFormatters';
import { renderApp } from '../app/renderApp';
import { fillField, pressButton, selectOption } from '../app/steps';
import { findDocuments } from '../server/documents';
import { createUser } from '../server/factories';
import { getStackContext } from '../server/serverContext';
import { createBookablePlace, getPlaceDate } from './bookingFixtures';

/** Opens Booking for a new user and a new restaurant at 38 EUR a person. */
export async function openBookingScreen(placeOverrides) {
  const context = getStackContext();
  const user = await createUser(context);
  const place = await createBookablePlace(context, { category: 'restaurant', ...placeOverrides });
  const app = await renderApp({ user, initialUrl: `wendwell://places/${place.id}` });
  await pressButton('Book');
  await screen.findByLabelText('Next month');
  return {
    app,
    place,
    listBookings: () => findDocuments(context, 'bookings', { userId: user.id }),
  };
}

/** Taps `date`, which is in the month shown or in one of the next two. */
export async function selectDate(date) {
  const label = formatFullDate(date);
  for (let count = 0; count < 2 && !screen.queryByLabelText(label); count += 1) {
    await pressButton('Next month');
  }
  await pressButton(label);
}

export async function selectTomorrowEvening() {
  await selectDate(getPlaceDate(1));
  await selectOption('Time', '19:30');
}

export async function openPaymentScreen(placeOverrides) {
  const booking = await openBookingScreen(placeOverrides);
  await selectTomorrowEvening();
  await pressButton('Continue to payment');
  return booking;
}

export async function fillCard(cardNumber) {
  await fillField('Card number', cardNumber);
  await fillField('Expiry date', `12/${new Date().getFullYear() + 3}`);
  await fillField('Security code', '123');
  await fillField('Name on card', 'Inès Laurent');
}

export async function payWithCard(cardNumber) {
  await fillCard(cardNumber);
  await pressButton(/^Pay /);
}
