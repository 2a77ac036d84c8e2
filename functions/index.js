import { createHttpPaymentGateway } from './bookings/httpPaymentGateway.js';
import { createFunctions } from './createFunctions.js';
import { createGorushSender } from './notifications/gorushSender.js';

export const {
  acceptInvite,
  cancelBooking,
  castVote,
  checkPayment,
  confirmVisit,
  createBooking,
  createProfile,
  decideBooking,
  deleteAbandonedPhotos,
  deleteDonation,
  editPlace,
  findDuplicatePlaces,
  moderatePlace,
  onAccountCreated,
  onAccountDeleted,
  onFavouriteWritten,
  onFollowWritten,
  onPlaceWritten,
  onProfileUpdated,
  onReportCreated,
  previewInvite,
  recordReferral,
  registerDeviceToken,
  resolveReports,
  saveDonation,
  setBlock,
  setModeratorRole,
  settleBookings,
  unregisterDeviceToken,
  uploadPhoto,
  web,
  withdrawPlace,
} = createFunctions({
  paymentGateway: createHttpPaymentGateway({
    serviceUrl: process.env.PAYMENT_SERVICE_URL,
    secretKey: process.env.PAYMENT_SECRET_KEY,
  }),
  pushSender: createGorushSender({
    relayUrl: process.env.PUSH_RELAY_URL,
    accessToken: process.env.PUSH_RELAY_TOKEN,
    iosBundleId: process.env.IOS_BUNDLE_ID,
  }),
  secrets: ['PAYMENT_SECRET_KEY', 'PUSH_RELAY_TOKEN'],
});
