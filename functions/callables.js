import { bookingCallables } from './bookings/callables.js';
import { deleteDonation, saveDonation } from './donations/donations.js';
import { editPlace } from './moderation/editPlace.js';
import { moderatePlace } from './moderation/statusChange.js';
import { registerDeviceToken, unregisterDeviceToken } from './notifications/deviceTokens.js';
import { uploadPhoto } from './photos/uploadPhoto.js';
import { findDuplicatePlaces } from './places/duplicateCheck.js';
import { withdrawPlace } from './places/placeDeletion.js';
import { resolveReports } from './reports/resolveReports.js';
import { setBlock } from './social/blocks.js';
import { acceptInvite, previewInvite } from './social/invites.js';
import { createProfile } from './users/profiles.js';
import { setModeratorRole } from './users/roles.js';
import { confirmVisit } from './visits/visitConfirmations.js';
import { castVote } from './voting/votes.js';

/** Every callable by its deployed name, in the form that runCallable takes. */
export const CALLABLES = {
  ...bookingCallables,
  acceptInvite,
  castVote,
  confirmVisit,
  createProfile,
  deleteDonation,
  editPlace,
  findDuplicatePlaces,
  moderatePlace,
  previewInvite,
  registerDeviceToken,
  resolveReports,
  saveDonation,
  setBlock,
  setModeratorRole,
  unregisterDeviceToken,
  uploadPhoto,
  withdrawPlace,
};
