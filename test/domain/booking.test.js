import {
  getAvailableBookingMode,
  getBookingQuote,
  getCancellationRefund,
  isUpcomingBooking,
  validateBookingRequest,
} from '../../functions/domain/booking.js';
import { getLocalDateTime } from '../../functions/domain/bookingDates.js';

/** 19:30 on 12 June in Lima. */
const CURRENT_TIME = new Date('2030-06-13T00:30Z');
const RESTAURANT = {
  category: 'restaurant',
  timeZone: 'America/Lima',
  priceFrom: 19.99,
  currency: 'EUR',
};
const STAY = { ...RESTAURANT, category: 'accommodation' };
const TABLE_REQUEST = { startDate: '2030-06-12', time: '21:00', partySize: 2 };
const STAY_REQUEST = { startDate: '2030-06-12', endDate: '2030-06-15', partySize: 2 };

describe('validateBookingRequest', () => {
  test('accepts a date that is over in UTC but not at the place', () => {
    expect(validateBookingRequest(TABLE_REQUEST, RESTAURANT, CURRENT_TIME)).toEqual({});
  });

  test('refuses nothing valid when the device does not know the time zone', () => {
    const place = { ...RESTAURANT, timeZone: 'America/Renamed_City' };

    expect(validateBookingRequest(TABLE_REQUEST, place, CURRENT_TIME)).toEqual({});
  });

  test('refuses a date that is over at the place but not in UTC', () => {
    const place = { ...RESTAURANT, timeZone: 'Pacific/Auckland' };

    const errors = validateBookingRequest(TABLE_REQUEST, place, Date.parse('2030-06-12T13:00Z'));

    expect(errors).toEqual({ startDate: 'startDateInPast' });
  });

  test.each([
    [{ startDate: '2030-06-11' }, { startDate: 'startDateInPast' }],
    [{ startDate: '2031-12-12' }, {}],
    [{ startDate: '2031-12-13' }, { startDate: 'startDateTooFar' }],
    [{ startDate: '2031-02-29' }, { startDate: 'startDateRequired' }],
    [{ startDate: null }, { startDate: 'startDateRequired' }],
    [{ time: '19:00' }, { time: 'timeInPast' }],
    [{ time: '24:00' }, { time: 'timeRequired' }],
    [{ time: null }, { time: 'timeRequired' }],
    [{ partySize: 20 }, {}],
    [{ partySize: 21 }, { partySize: 'partySizeInvalid' }],
    [{ partySize: 0 }, { partySize: 'partySizeInvalid' }],
    [{ partySize: 1.5 }, { partySize: 'partySizeInvalid' }],
    [{ note: '🌱'.repeat(300) }, {}],
    [{ note: 'a'.repeat(301) }, { note: 'bookingNoteTooLong' }],
  ])('checks a table request, case %#', (overrides, expected) => {
    expect(
      validateBookingRequest({ ...TABLE_REQUEST, ...overrides }, RESTAURANT, CURRENT_TIME),
    ).toEqual(expected);
  });

  test.each([
    [{ endDate: null }, { endDate: 'endDateRequired' }],
    [{ endDate: '2030-06-12' }, { endDate: 'endDateNotAfterStart' }],
    [{ endDate: '2030-07-12' }, {}],
    [{ endDate: '2030-07-13' }, { endDate: 'stayTooLong' }],
    [
      { startDate: '2090-01-01', endDate: '2099-01-01' },
      { startDate: 'startDateTooFar', endDate: 'stayTooLong' },
    ],
  ])('a stay with %j gives %j', (overrides, expected) => {
    expect(validateBookingRequest({ ...STAY_REQUEST, ...overrides }, STAY, CURRENT_TIME)).toEqual(
      expected,
    );
  });
});

test('getLocalDateTime writes the first hour of a day as 00', () => {
  expect(getLocalDateTime(new Date('2030-06-13T05:10Z'), 'America/Lima')).toEqual({
    date: '2030-06-13',
    time: '00:10',
  });
});

test.each([
  [null, 'none'],
  ['https://example.com/book', 'partner_link'],
])(
  'without a payment service, an in_app place with partnerUrl %s is "%s"',
  (partnerUrl, expected) => {
    const place = { status: 'published', bookingMode: 'in_app', partnerUrl };

    expect(getAvailableBookingMode(place, { paymentServiceUrl: null })).toBe(expected);
  },
);

describe('getBookingQuote', () => {
  test('prices a stay per night, without rounding error', () => {
    expect(getBookingQuote(STAY_REQUEST, STAY)).toMatchObject({ unitCount: 3, amount: 59.97 });
  });

  test('prices any other place per person', () => {
    expect(getBookingQuote(TABLE_REQUEST, RESTAURANT)).toMatchObject({
      unitCount: 2,
      amount: 39.98,
    });
  });

  test('refunds in full when the place has no terms', () => {
    expect(getBookingQuote(STAY_REQUEST, STAY).refundPercent).toBe(100);
  });
});

test.each([
  [19.99, 'EUR', 10],
  [1001, 'JPY', 501],
])("half of %d %s is refunded as %d, in the traveller's favour", (amount, currency, expected) => {
  expect(getCancellationRefund({ amount, currency, refundPercent: 50 })).toBe(expected);
});

test.each([
  ['confirmed', '2030-06-12', true],
  ['confirmed', '2030-06-11', false],
  ['requested', '2030-06-20', true],
  ['cancelled', '2030-06-20', false],
  ['referred', '2030-06-20', false],
])('a %s stay that ends on %s is upcoming: %s', (status, endDate, expected) => {
  const booking = { status, startDate: '2030-06-10', endDate, timeZone: 'America/Lima' };

  expect(isUpcomingBooking(booking, CURRENT_TIME)).toBe(expected);
});
