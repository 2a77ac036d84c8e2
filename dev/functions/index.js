import '../stack/disableKeepAlive.js';
import './requireEmulators.js';
import { createHttpPaymentGateway } from '../../functions/bookings/httpPaymentGateway.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { PAYMENT_KEYS } from '../payments/testCards.js';
import { fakePushSender } from './fakePushSender.js';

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
    serviceUrl: process.env.FAKE_PAYMENT_SERVICE_URL,
    secretKey: PAYMENT_KEYS.secretKey,
  }),
  pushSender: fakePushSender,
});
