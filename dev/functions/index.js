import '../stack/disableKeepAlive.js';
import './requireEmulators.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { fakePushSender } from './fakePushSender.js';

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
  pushSender: fakePushSender,
});
