import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { bookingCallables } from '../../functions/bookings/callables.js';
import { getBookingQuote } from '../../functions/domain/booking.js';
import { formatUtcDay } from '../../functions/runtime/dailyQuota.js';
import { hasMatch } from '../../functions/runtime/queries.js';
import { fakePushSender } from '../functions/fakePushSender.js';
import { LOGINS } from '../logins.js';
import { createTestGateway, createTestToken } from '../payments/testClient.js';

const { cancelBooking, createBooking, decideBooking, recordReferral } = bookingCallables;
const TRAVELLER_ID = LOGINS.traveller.userId;

/** `startDay` and `endDay` count from today. */
const BOOKINGS = [
  {
    userId: TRAVELLER_ID,
    placeId: 'sunrise-guides-collective',
    startDay: 12,
    time: '04:00',
    status: 'cancelled',
  },
  {
    userId: TRAVELLER_ID,
    placeId: 'dapur-desa-kitchen',
    startDay: 11,
    time: '19:30',
    status: 'confirmed',
    note: 'One of us is vegetarian.',
  },
  {
    userId: TRAVELLER_ID,
    placeId: 'outrigger-reef-trips',
    startDay: 15,
    time: '08:00',
    status: 'referred',
  },
  {
    userId: TRAVELLER_ID,
    placeId: 'sawah-family-homestay',
    startDay: 10,
    endDay: 13,
    status: 'requested',
    note: 'We arrive on the afternoon bus from Denpasar.',
  },
  {
    userId: LOGINS.voter.userId,
    placeId: 'kyoto-machiya-stay',
    startDay: 40,
    endDay: 44,
    status: 'requested',
  },
];

function getFutureDate(dayCount) {
  return formatUtcDay(addDays(new Date(), dayCount));
}

async function seedBooking(
  services,
  serviceUrl,
  { userId, placeId, startDay, endDay, status, ...fields },
) {
  const context = { ...services, userId };
  const dates = {
    startDate: getFutureDate(startDay),
    endDate: endDay ? getFutureDate(endDay) : null,
  };
  const request = { placeId, partySize: 2, note: null, ...dates, ...fields };
  if (status === 'referred') {
    await recordReferral.handler(context, { ...request, referralId: randomUUID() });
    return;
  }

  const place = await services.firestore.doc(`places/${placeId}`).get();
  const acceptedQuote = getBookingQuote(request, place.data());
  const paymentToken = await createTestToken(serviceUrl, acceptedQuote);
  const bookingId = randomUUID();
  await createBooking.handler(context, { ...request, bookingId, acceptedQuote, paymentToken });

  if (status === 'cancelled') await cancelBooking.handler(context, { bookingId });
  if (status === 'confirmed') {
    const moderatorContext = { ...services, userId: LOGINS.moderator.userId };
    await decideBooking.handler(moderatorContext, { bookingId, decision: 'confirm' });
  }
}

/** Books through the real handlers and the fake payment service, so that each charge can be refunded. */
export async function seedBookings({ firestore }, serviceUrl) {
  if (await hasMatch(firestore.collection('bookings').where('userId', '==', TRAVELLER_ID))) return;
  const services = {
    firestore,
    paymentGateway: createTestGateway(serviceUrl),
    pushSender: fakePushSender,
  };
  for (const booking of BOOKINGS) await seedBooking(services, serviceUrl, booking);
}
