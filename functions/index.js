import { createFunctions } from './createFunctions.js';
import { createGorushSender } from './notifications/gorushSender.js';

export const {
  acceptInvite,
  castVote,
  confirmVisit,
  createProfile,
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
  registerDeviceToken,
  resolveReports,
  saveDonation,
  setBlock,
  setModeratorRole,
  unregisterDeviceToken,
  uploadPhoto,
  web,
  withdrawPlace,
} = createFunctions({
  paymentGateway: null,
  pushSender: createGorushSender({
    relayUrl: process.env.PUSH_RELAY_URL,
    accessToken: process.env.PUSH_RELAY_TOKEN,
    iosBundleId: process.env.IOS_BUNDLE_ID,
  }),
  secrets: ['PUSH_RELAY_TOKEN'],
});
