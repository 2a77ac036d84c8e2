import { getPairId } from '../../../functions/domain/documentId.js';
import { getGeohash } from '../../../functions/domain/geo.js';
import { moderatePlace } from '../../../functions/moderation/statusChange.js';
import { syncReportQueue } from '../../../functions/reports/reportQueue.js';
import { enqueueForReview } from '../../../functions/voting/reviewQueue.js';
import { castVote } from '../../../functions/voting/votes.js';
import { LOGINS } from '../../logins.js';
import { saveDemoPhoto } from '../demoPhotos.js';
import { getTimestampDaysAgo } from './getTimestampDaysAgo.js';
import { SUBMISSIONS } from './submissions.js';

/** `[placeId, reporterId, reason, comment]`, oldest first. */
const REPORTS = [
  [
    'drovers-pass-tearoom',
    'freya',
    'wrong_info',
    'It has moved to the old schoolhouse, 300 m south.',
  ],
  [
    'dark-sky-camp',
    'mara',
    'closed',
    'The gate was locked, and a sign says that the land is for sale.',
  ],
  ['dark-sky-camp', 'yuki', 'closed', null],
  ['dark-sky-camp', 'tomas', 'wrong_info', 'The website has been down for weeks.'],
  ['lotus-courtyard-rooms', 'omar', 'not_authentic', 'A hotel group bought it this spring.'],
];

async function seedSubmission(context, submission) {
  const { firestore } = context;
  const { id: placeId, location, photoSubjects, ageDays, ...details } = submission;
  const { approvals = [], rejections = {}, rejectReason, ...content } = details;
  const place = {
    ...content,
    ...location,
    geohash: getGeohash(location),
    photoUrls: await Promise.all(photoSubjects.map((subject) => saveDemoPhoto(firestore, subject))),
    website: null,
    partnerUrl: null,
    bookingMode: 'none',
    status: 'pending',
    createdAt: getTimestampDaysAgo(ageDays),
  };
  await firestore.doc(`places/${placeId}`).set(place);
  await enqueueForReview(firestore, { id: placeId, ...place });

  for (const userId of approvals) {
    await castVote.handler({ ...context, userId }, { placeId, decision: 'approve' });
  }
  for (const [userId, reason] of Object.entries(rejections)) {
    await castVote.handler({ ...context, userId }, { placeId, decision: 'reject', reason });
  }
  if (rejectReason) {
    await moderatePlace.handler(
      { ...context, userId: LOGINS.moderator.userId },
      { placeId, action: 'reject', reason: rejectReason },
    );
  }
}

export async function seedSubmissions(context) {
  for (const submission of SUBMISSIONS) await seedSubmission(context, submission);
}

export async function seedReports({ firestore }) {
  for (const [index, [placeId, reporterId, reason, comment]] of REPORTS.entries()) {
    const createdAt = getTimestampDaysAgo(REPORTS.length - index);
    await firestore
      .doc(`reports/${getPairId(reporterId, placeId)}`)
      .set({ placeId, reporterId, reason, comment, status: 'open', createdAt });
    await syncReportQueue(firestore, placeId);
  }
}
