import { inviteFormSchema } from '../../social/services/inviteForm';
import { getNotificationRoute } from '../../social/services/notificationService';

test.each([
  [
    { kind: 'followeePublished', placeId: 'p1' },
    { name: 'PlaceDetail', params: { placeId: 'p1' } },
  ],
  [
    { kind: 'placePublished', placeId: 'p1' },
    { name: 'PlaceDetail', params: { placeId: 'p1' } },
  ],
  [{ kind: 'placeRejected', placeId: 'p1' }, { name: 'MySubmissions' }],
  [
    { kind: 'bookingConfirmed', placeId: 'p1', bookingId: 'b1' },
    { name: 'BookingDetail', params: { bookingId: 'b1' } },
  ],
  [{ kind: 'paymentRefunded', placeId: 'p1', bookingId: null }, { name: 'MyBookings' }],
  [{ kind: 'addedInALaterRelease' }, { name: 'Notifications' }],
])('the notification %j opens %j', (notification, expectedRoute) => {
  expect(getNotificationRoute(notification)).toEqual(expectedRoute);
});

test.each([
  'abcd 2345',
  'ABCD-2345\n',
  'https://wendwell.example/invites/ABCD2345?from=chat',
  'Join me on Wendwell.\nhttps://wendwell.example/invites/ABCD2345',
])('the invite form reads the code in %j', (text) => {
  expect(inviteFormSchema.parse({ code: text })).toEqual({ code: 'ABCD2345' });
});

test.each(['', 'ABCD234', 'ABCD2340'])('the invite form rejects %j', (text) => {
  expect(inviteFormSchema.safeParse({ code: text }).error.issues).toMatchObject([
    { message: 'inviteCodeInvalid' },
  ]);
});
