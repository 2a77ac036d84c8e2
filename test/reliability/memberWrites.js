import { randomUUID } from 'node:crypto';
import { deleteAccount, signUp } from '../../auth/services/authService.js';
import { loadOwnProfile, updateProfile } from '../../auth/services/profileService.js';
import { cancelBooking, recordReferral } from '../../bookings/services/bookingService.js';
import { sendReport } from '../../places/services/reportService.js';
import { confirmVisit } from '../../places/services/visitService.js';
import { setBlock } from '../../social/services/blockService.js';
import { writeFollow } from '../../social/services/followService.js';
import { acceptInvite, getOrCreateInviteCode } from '../../social/services/inviteService.js';
import { setTopicEnabled } from '../../social/services/settingsService.js';
import { castVote } from '../../social/services/votingService.js';
import { withdrawPlace } from '../../submissions/services/submissionService.js';
import { buildBookingRequest, createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { getStackPaymentContext } from '../support/bookings/paymentContext.js';
import { createId, createInvite, createPlace, createUser } from '../support/server/factories.js';
import { expectCount, expectDocument } from './expectations.js';

const context = getStackPaymentContext();

/** The cases of retriedWrites.test.js. */
export const MEMBER_WRITES = {
  async signUp() {
    const account = {
      displayName: createId(),
      email: `${createId()}@wendwell.test`,
      password: 'test-password',
    };
    return {
      async send(dependencies) {
        await signUp(dependencies, account);
        const { uid } = dependencies.firebaseClient.auth.currentUser;
        await loadOwnProfile(dependencies, { id: uid, email: account.email });
      },
      verify: () => expectCount('users', { displayName: account.displayName }, 1),
    };
  },
  async deleteAccount(user) {
    return {
      send: (dependencies) => deleteAccount(dependencies, user.password),
      verify: () =>
        expect(context.auth.getUser(user.id)).rejects.toHaveProperty('code', 'auth/user-not-found'),
    };
  },
  async updateProfile(user) {
    return {
      send: (dependencies) =>
        updateProfile(dependencies, user.id, { displayName: 'Inès', bio: null, avatar: null }),
      verify: () => expectDocument(`users/${user.id}`, { displayName: 'Inès' }),
    };
  },
  async disableTopic(user) {
    return {
      send: ({ firebaseClient }) =>
        setTopicEnabled(firebaseClient, user.id, { topic: 'bookings', isEnabled: false }),
      verify: () =>
        expectDocument(`userSettings/${user.id}`, { disabledNotificationTopics: ['bookings'] }),
    };
  },
  async followUser(user) {
    const follow = { followerId: user.id, followeeId: (await createUser(context)).id };
    return {
      send: ({ firebaseClient }) => writeFollow(firebaseClient, { ...follow, isFollowing: true }),
      verify: () => expectCount('follows', follow, 1),
    };
  },
  async blockUser(user) {
    const { id: userId } = await createUser(context);
    return {
      send: ({ firebaseClient }) => setBlock(firebaseClient, { userId, isBlocked: true }),
      verify: () => expectCount('blocks', { blockerId: user.id }, 1),
    };
  },
  async createInviteCode(user) {
    return {
      send: ({ firebaseClient }) => getOrCreateInviteCode(firebaseClient, user.id),
      verify: () => expectCount('invites', { inviterId: user.id }, 1),
    };
  },
  async acceptInvite(user) {
    const code = await createInvite(context, await createUser(context));
    return {
      send: ({ firebaseClient }) => acceptInvite(firebaseClient, code),
      verify: () => expectCount('follows', { followerId: user.id }, 1),
    };
  },
  async castVote(_user, createQueuedPlace) {
    const { id: placeId } = await createQueuedPlace();
    return {
      send: ({ firebaseClient }) =>
        castVote(firebaseClient, { placeId, decision: 'reject', reason: 'Closed.' }),
      verify: () => expectDocument(`reviewQueue/${placeId}`, { rejectionCount: 1, voteCount: 1 }),
    };
  },
  async sendReport(user, createQueuedPlace) {
    const { id: placeId } = await createQueuedPlace({ status: 'published' });
    const report = { reporterId: user.id, placeId, reason: 'closed', comment: null };
    return {
      send: ({ firebaseClient }) => sendReport(firebaseClient, report),
      verify: () => expectCount('reports', report, 1),
    };
  },
  async confirmVisit() {
    const { id: placeId } = await createPlace(context);
    return {
      send: ({ firebaseClient }) => confirmVisit(firebaseClient, placeId, ['organic']),
      verify: () =>
        expectDocument(`places/${placeId}`, {
          visitSummary: { travellerCount: 1, countsByTag: { organic: 1 } },
        }),
    };
  },
  async withdrawPlace(user) {
    const place = await createPlace(context, { status: 'pending', submittedBy: user.id });
    return {
      send: ({ firebaseClient }) => withdrawPlace(firebaseClient, place.id),
      verify: () => expectCount('places', { submittedBy: user.id }, 0),
    };
  },
  async recordReferral(user) {
    const place = await createPlace(context, {
      bookingMode: 'partner_link',
      partnerUrl: 'https://example.org',
    });
    const referral = {
      referralId: randomUUID(),
      placeId: place.id,
      request: buildBookingRequest(),
    };
    return {
      send: ({ firebaseClient }) => recordReferral(firebaseClient, referral),
      verify: () => expectCount('bookings', { userId: user.id }, 1),
    };
  },
  async cancelBooking(user) {
    const { bookingId } = await createPaidBooking(context, { user });
    return {
      send: ({ firebaseClient }) => cancelBooking(firebaseClient, bookingId),
      verify: () =>
        expectDocument(`bookings/${bookingId}`, {
          status: 'cancelled',
          refundStatus: 'refunded',
          refundAmount: 76,
        }),
    };
  },
};
