import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { formatFullDate } from '../../../bookings/services/bookingFormatters';
import { renderApp } from '../app/renderApp';
import { findDocuments } from '../server/documents';
import { createUser } from '../server/factories';
import { getStackContext } from '../server/serverContext';
import { createBookablePlace, getPlaceDate } from './bookingFixtures';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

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
  await userEvent.press(screen.getByLabelText(label));
}

async function selectTime(time) {
  const isInSheet = Platform.OS === 'ios';
  if (isInSheet) await pressButton('Time');
  await fireEventAsync(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', time);
  if (isInSheet) await pressButton('Done');
}

export async function selectTomorrowEvening() {
  await selectDate(getPlaceDate(1));
  await selectTime('19:30');
}

export async function openPaymentScreen(placeOverrides) {
  const booking = await openBookingScreen(placeOverrides);
  await selectTomorrowEvening();
  await pressButton('Continue to payment');
  return booking;
}

export async function fillCard(cardNumber) {
  await userEvent.paste(await screen.findByLabelText('Card number'), cardNumber);
  await userEvent.paste(screen.getByLabelText('Expiry date'), `12/${new Date().getFullYear() + 3}`);
  await userEvent.paste(screen.getByLabelText('Security code'), '123');
  await userEvent.paste(screen.getByLabelText('Name on card'), 'Inès Laurent');
}

export async function payWithCard(cardNumber) {
  await fillCard(cardNumber);
  await pressButton(/^Pay /);
}
