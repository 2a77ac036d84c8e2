import { screen } from '@testing-library/react-native';
import { formatFullDate } from '../../bookings/services/bookingFormatters';
import { TEST_CARDS } from '../../dev/payments/testCards';
import { pressButton } from '../support/app/steps';
import { getPlaceDate } from '../support/bookings/bookingFixtures';
import { openBookingScreen, openPaymentScreen, payWithCard } from '../support/bookings/screenSteps';

afterEach(() => jest.restoreAllMocks());

describe('in-app booking', () => {
  test('booking 2 people for tomorrow lists a requested booking in My bookings', async () => {
    const { place, listBookings } = await openPaymentScreen();

    await payWithCard(TEST_CARDS.success);
    await pressButton('See my bookings');

    await screen.findByText('Upcoming');
    expect(screen.getByRole('button', { name: place.name })).toHaveTextContent(
      /2\sguests.*Requested/,
    );
    expect(await listBookings()).toMatchObject([
      { status: 'requested', startDate: getPlaceDate(1), amount: 76 },
    ]);
  });

  test('a declined card creates no booking, keeps the form and shows the failure message', async () => {
    const { listBookings } = await openPaymentScreen();

    await payWithCard(TEST_CARDS.decline);

    await screen.findByText("Payment didn't go through — you haven't been charged.");
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4000 0000 0000 0002');
    expect(await listBookings()).toEqual([]);
  });
});

test('past date blocked: choosing yesterday is rejected with an inline error', async () => {
  // The calendar shows no earlier month, so on the 1st the app's clock moves on by a day.
  const clockOffsetMs = getPlaceDate(0).endsWith('-01') ? 24 * 3600 * 1000 : 0;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockOffsetMs);
  const yesterday = formatFullDate(getPlaceDate(clockOffsetMs ? 0 : -1));
  await openBookingScreen();

  await pressButton(yesterday);

  expect(
    await screen.findByText('That day is in the past. Choose today or later.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: yesterday })).not.toBeSelected();
});
