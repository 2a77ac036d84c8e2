import {
  decideBooking,
  editPlace,
  moderatePlace,
  resolveReports,
  saveDonation,
  setModeratorRole,
} from '../../moderation/services/moderationService.js';
import { createPaidBooking } from '../support/bookings/bookingFixtures.js';
import { getStackPaymentContext } from '../support/bookings/paymentContext.js';
import {
  buildDonation,
  createId,
  createPlace,
  createReport,
  createUser,
} from '../support/server/factories.js';
import { expectCount, expectDocument } from './expectations.js';

const context = getStackPaymentContext();

/** The cases of retriedWrites.test.js. */
export const MODERATOR_WRITES = {
  async decideBooking() {
    const { bookingId } = await createPaidBooking(context);
    return {
      send: (dependencies) => decideBooking(dependencies, { bookingId, decision: 'confirm' }),
      verify: () => expectCount('auditLog', { subjectId: bookingId }, 1),
    };
  },
  async publishPlace(user) {
    const { id: placeId } = await createPlace(context, { status: 'pending', submittedBy: user.id });
    return {
      send: (dependencies) => moderatePlace(dependencies, { placeId, action: 'publish' }),
      verify: () =>
        expectDocument(`users/${user.id}`, { publishedPlaceCount: user.publishedPlaceCount + 1 }),
    };
  },
  async upholdReport(user) {
    const place = await createPlace(context, { submittedBy: user.id });
    const report = await createReport(context, { id: createId() }, place);
    return {
      send: (dependencies) =>
        resolveReports(dependencies, {
          placeId: place.id,
          reportIds: [report.id],
          resolution: 'upheld',
          reason: 'Closed.',
        }),
      verify: () =>
        expectDocument(`users/${user.id}`, { publishedPlaceCount: user.publishedPlaceCount - 1 }),
    };
  },
  async editPlace() {
    const place = await createPlace(context, { isImported: true });
    const edit = {
      placeId: place.id,
      content: { ...place, town: 'Mas' },
      photos: [],
      inAppBooking: null,
    };
    return {
      send: (dependencies) => editPlace(dependencies, edit),
      verify: () => expectCount('auditLog', { subjectId: place.id }, 1),
    };
  },
  async saveDonation() {
    const input = { donationId: createId(), donation: buildDonation({ projectName: createId() }) };
    return {
      send: (dependencies) => saveDonation(dependencies, input),
      verify: () => expectCount('donations', input.donation, 1),
    };
  },
  async grantRole() {
    const { id, email } = await createUser(context);
    return {
      send: (dependencies) => setModeratorRole(dependencies, { email, isModerator: true }),
      verify: () => expectCount('auditLog', { subjectId: id }, 1),
    };
  },
};
