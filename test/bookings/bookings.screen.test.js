import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_CARDS } from '../../dev/payments/testCards';
import { fillField, pressButton, pressText } from '../support/app/steps';
import { getPlaceDate } from '../support/bookings/bookingFixtures';
import {
  fillCard,
  openBookingScreen,
  openPaymentScreen,
  payWithCard,
  selectDate,
  selectTomorrowEvening,
} from '../support/bookings/screenSteps';
import { getStackContext } from '../support/server/serverContext';

const NOT_CHARGED_MESSAGE = "Payment didn't go through — you haven't been charged.";
const originalFetch = global.fetch;

afterEach(() => {
  global.fetch = originalFetch;
});

/** Fails each request whose URL matches `urlPattern`, after the server handled it if `isDelivered`. */
function failRequests(urlPattern, { isDelivered }) {
  global.fetch = async (resource, options) => {
    if (!urlPattern.test(resource)) return originalFetch(resource, options);
    if (isDelivered) await originalFetch(resource, options);
    throw new TypeError('Network request failed');
  };
}

describe('payment', () => {
  test('a double tap on Pay makes one booking', async () => {
    const { listBookings } = await openPaymentScreen();
    await fillCard(TEST_CARDS.success);
    const payButton = screen.getByRole('button', { name: 'Pay €76.00' });

    await act(async () => {
      fireEvent.press(payButton);
      fireEvent.press(payButton);
    });

    await screen.findByText('Requested');
    expect(await listBookings()).toHaveLength(1);
  });

  test('a lost reply is checked, never called a failure, and settled after a restart', async () => {
    const { app, place } = await openPaymentScreen();
    failRequests(/createBooking|checkPayment/, { isDelivered: true });
    await payWithCard(TEST_CARDS.success);
    await screen.findByText("We're checking your payment");
    expect(screen.queryByText(NOT_CHARGED_MESSAGE)).toBeNull();

    await app.close();
    global.fetch = originalFetch;
    await app.restart();

    expect(
      await screen.findByText(`Your payment for ${place.name} went through.`),
    ).toBeOnTheScreen();
  });

  test('Back does not leave a payment that is under way', async () => {
    await openPaymentScreen();
    let releaseRequest;
    const releasePromise = new Promise((resolve) => (releaseRequest = resolve));
    global.fetch = (...request) => releasePromise.then(() => originalFetch(...request));
    await payWithCard(TEST_CARDS.success);
    await screen.findByText('One moment…');

    await pressButton('Back');
    releaseRequest();

    expect(await screen.findByText('See my bookings')).toBeOnTheScreen();
  });

  test('a payment that succeeded after the user left is pointed out before a second one', async () => {
    await openPaymentScreen();
    failRequests(/createBooking|checkPayment|runQuery/, { isDelivered: true });
    await payWithCard(TEST_CARDS.success);
    await screen.findByText("We're checking your payment");
    await pressButton('Back');

    global.fetch = originalFetch;
    await pressButton('Continue to payment');

    await screen.findByText('Pay €76.00');
    expect(await screen.findByText('You already paid for a booking here')).toBeOnTheScreen();
  });

  test('a request that never arrived ends as not charged', async () => {
    await openPaymentScreen();
    failRequests(/createBooking/, { isDelivered: false });

    await payWithCard(TEST_CARDS.success);

    expect(await screen.findByText(NOT_CHARGED_MESSAGE)).toBeOnTheScreen();
  });

  test("closing the bank's page without approving books nothing", async () => {
    const { listBookings } = await openPaymentScreen();

    await payWithCard(TEST_CARDS.threeDSecure);

    await screen.findByText(/Your bank didn't approve it/);
    expect(await listBookings()).toEqual([]);
  });

  test('a price change is refused and the new total is shown', async () => {
    const { place } = await openPaymentScreen();
    await fillCard(TEST_CARDS.success);
    global.fetch = async (resource, options) => {
      if (/createBooking/.test(resource)) {
        await getStackContext().firestore.doc(`places/${place.id}`).update({ priceFrom: 40 });
      }
      return originalFetch(resource, options);
    };

    await pressButton('Pay €76.00');

    await screen.findByText(/price or refund terms just changed/);
    expect(await screen.findByText('Pay €80.00')).toBeOnTheScreen();
  });

  test('the card number goes only to the payment service', async () => {
    const { app } = await openPaymentScreen();
    const setItemSpy = jest.spyOn(app.storage, 'setItem');
    global.fetch = jest.fn(originalFetch);

    await payWithCard(TEST_CARDS.success);
    await screen.findByText('Requested');

    const calls = [...global.fetch.mock.calls, ...setItemSpy.mock.calls];
    const cardCalls = calls.filter((call) => /(4242 ?){4}/.test(JSON.stringify(call)));
    expect(cardCalls.map(([url]) => url)).toEqual([`${app.config.paymentServiceUrl}/v1/tokens`]);
  });
});

describe('the request form', () => {
  test('states the limit for a stay of 31 nights', async () => {
    await openBookingScreen({ category: 'accommodation' });

    await selectDate(getPlaceDate(1));
    await selectDate(getPlaceDate(32));

    expect(await screen.findByText('You can book up to 30 nights.')).toBeOnTheScreen();
  });

  test('says "You\'re offline." and does not continue', async () => {
    const { app } = await openBookingScreen();

    await app.setIsOnline(false);

    await screen.findByText("You're offline.");
    expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
  });

  test('keeps a note after the user leaves', async () => {
    await openBookingScreen();
    await pressButton('Note for the host');
    await fillField('Your note', 'We bring a bicycle.');
    await pressButton('Done');

    await pressButton('Back');
    await pressButton('Book');

    expect(await screen.findByText('We bring a bicycle.')).toBeOnTheScreen();
  });
});

describe('a partner link', () => {
  const partnerUrl = 'https://example.com/book?room=2';

  async function followPartnerLink() {
    const booking = await openBookingScreen({ bookingMode: 'partner_link', partnerUrl });
    await selectTomorrowEvening();
    await pressButton('Continue to partner site');
    await screen.findByText('This is not a reservation');
    return booking;
  }

  test('opens in the in-app browser and records a referral', async () => {
    const { app, listBookings } = await followPartnerLink();

    expect(app.browser.openPage).toHaveBeenCalledWith(partnerUrl);
    expect(await listBookings()).toMatchObject([{ status: 'referred' }]);
  });

  test('is in My bookings after an offline restart', async () => {
    const { app, place } = await followPartnerLink();
    await app.setIsOnline(false);
    await app.restart();

    await pressText('Profile');
    await pressButton('My bookings');

    expect(await screen.findByText(place.name)).toBeOnTheScreen();
  });
});
