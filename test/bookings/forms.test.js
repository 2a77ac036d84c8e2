import { listAvailableTimes, selectDate } from '../../bookings/services/bookingForm';
import { groupBookings } from '../../bookings/services/bookingLists';
import { cardSchema, formatCardNumber, formatExpiry } from '../../bookings/services/cardForm';

const BOOKING_WINDOW = { firstDate: '2030-06-12', lastDate: '2031-12-12', localTime: '22:40' };

test.each([
  ['starts a range', [null, null], '2030-06-14', ['2030-06-14', null]],
  ['completes a range', ['2030-06-14', null], '2030-06-16', ['2030-06-14', '2030-06-16']],
  ['moves the start to an earlier day', ['2030-06-14', null], '2030-06-13', ['2030-06-13', null]],
  ['restarts a complete range', ['2030-06-14', '2030-06-16'], '2030-06-20', ['2030-06-20', null]],
])('selectDate %s', (_, [startDate, endDate], date, expected) => {
  const { dates } = selectDate(
    { startDate, endDate },
    date,
    { category: 'accommodation' },
    BOOKING_WINDOW,
  );

  expect([dates.startDate, dates.endDate]).toEqual(expected);
});

test('listAvailableTimes omits the times that have passed today', () => {
  expect(listAvailableTimes('2030-06-12', BOOKING_WINDOW)).toEqual(['23:00', '23:30']);
});

test('groupBookings lists upcoming ones soonest first and past ones latest first', () => {
  const bookings = [
    ['confirmed', '2030-08-01'],
    ['requested', '2030-07-01'],
    ['referred', '2030-07-01'],
    ['confirmed', '2030-01-01'],
    ['cancelled', '2030-09-01'],
  ].map(([status, startDate]) => ({ status, startDate, timeZone: 'UTC' }));

  expect(groupBookings(bookings, Date.parse('2030-06-12'))).toEqual({
    upcoming: [bookings[1], bookings[0]],
    referred: [bookings[2]],
    past: [bookings[4], bookings[3]],
  });
});

test.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('formatCardNumber("%s") is "%s"', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['1/', '01'],
  ['12/', '12'],
  ['123', '12/3'],
  ['1/30', '01/30'],
  ['04 / 2030', '04/30'],
  ['04/203', '04/3'],
])('formatExpiry("%s") is "%s"', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

describe('cardSchema', () => {
  const expiryYear = new Date().getFullYear() + 2;
  const fields = {
    number: '4242 4242 4242 4242',
    expiry: `04/${expiryYear % 100}`,
    securityCode: '012',
    holderName: ' Inès ',
  };

  test('outputs the card as the payment service takes it', () => {
    expect(cardSchema.parse(fields)).toEqual({
      number: '4242424242424242',
      expiryMonth: 4,
      expiryYear,
      securityCode: '012',
      holderName: 'Inès',
    });
  });

  test.each([
    [{ number: '4242 4242 4242 4241' }, 'cardNumberInvalid'],
    [{ expiry: '13/40' }, 'cardExpiryInvalid'],
    [{ expiry: '01/21' }, 'cardExpired'],
    [{ number: '3782 822463 10005' }, 'cardCodeInvalid'],
    [{ holderName: ' ' }, 'cardHolderRequired'],
  ])('refuses %j with %s', (overrides, errorCode) => {
    expect(cardSchema.safeParse({ ...fields, ...overrides }).error.issues[0].message).toBe(
      errorCode,
    );
  });
});
