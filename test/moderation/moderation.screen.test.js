import { screen, userEvent } from '@testing-library/react-native';
import { setUserRole } from '../../functions/users/roles';
import {
  findQueueCard,
  openModeration,
  openTab,
  pressCardButton,
  waitForRemoval,
} from '../support/app/reviewSteps';
import { renderApp } from '../support/app/renderApp';
import { createPaidBooking } from '../support/bookings/bookingFixtures';
import { getStackPaymentContext } from '../support/bookings/paymentContext';
import { fillField, pressButton } from '../support/app/steps';
import { callHandler } from '../support/server/callHandler';
import { findDocuments, readDocument } from '../support/server/documents';
import { buildDonation, createId, createUser, createVoter } from '../support/server/factories';
import { createQueueFixture } from '../support/server/queueFactories';
import { createIsolatedContext, getStackContext } from '../support/server/serverContext';

const context = getStackContext();
const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(context);
afterEach(deleteQueuedPlaces);

const readPlace = (place) => readDocument(context, `places/${place.id}`);

async function openPlace(place) {
  const session = await openModeration('Places');
  await fillField('Find a place', place.name);
  await pressButton(place.name);
  return session;
}

test('a granted role opens Moderation without a new sign-in', async () => {
  const [user, place] = await Promise.all([createUser(context), createQueuedPlace()]);
  const app = await renderApp({ user });
  await openTab('Profile');
  await screen.findByText(user.displayName);
  expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();

  await setUserRole(context, { userId: user.id, role: 'moderator' });
  await app.restart();

  await openTab('Profile');
  await pressButton('Moderation');
  expect(await screen.findByText(place.name)).toBeOnTheScreen();
});

test('Pending shows the flags, the tally and the voters’ reasons', async () => {
  const { name } = await createQueuedPlace({ status: 'published' });
  const place = await createQueuedPlace({ name });
  for (const decision of ['approve', 'approve', 'approve', 'approve', 'reject']) {
    await callHandler(context, await createVoter(context), 'castVote', {
      placeId: place.id,
      decision,
      reason: 'A chain owns it.',
    });
  }

  await openModeration('Pending');

  const card = await findQueueCard(place);
  for (const text of [
    'Community approved',
    'Possible duplicate',
    '4 approve · 1 reject',
    'A chain owns it.',
  ]) {
    expect(await card.findByText(text)).toBeOnTheScreen();
  }
});

test('a decision that a colleague made first is explained, and its card leaves', async () => {
  const place = await createQueuedPlace();
  const { moderator } = await openModeration('Pending');
  await findQueueCard(place);
  await callHandler(context, moderator, 'moderatePlace', {
    placeId: place.id,
    action: 'reject',
    reason: 'Closed.',
  });

  await pressCardButton(place, 'Publish');

  expect(
    await screen.findByText('A colleague has already decided on this place.'),
  ).toBeOnTheScreen();
  await waitForRemoval(place.name);
});

test('an unpublished place is found and restored, and its history names the moderator', async () => {
  const place = await createQueuedPlace({ status: 'unpublished' });
  const { moderator } = await openPlace(place);

  await pressButton('Restore to the guide');

  await screen.findByText(`${moderator.displayName} · just now`);
  expect((await readPlace(place)).status).toBe('published');
});

test('the editor turns on in-app booking for an imported place, with a decimal comma in the price', async () => {
  const place = await createQueuedPlace({ status: 'published', isImported: true, address: '' });
  await openPlace(place);

  await pressButton('Edit place');
  await userEvent.press(await screen.findByLabelText('Booking in the app'));
  await fillField('Price / night', '12,50');
  await fillField('Refund on cancellation (%)', '50');
  await pressButton('Save');

  await screen.findByText('Booking, Price, Currency, Refund terms');
  expect(await readPlace(place)).toMatchObject({
    bookingMode: 'in_app',
    priceFrom: 12.5,
    currency: 'EUR',
    refundPercent: 50,
  });
});

test('declining a booking request gives its reason and a full refund', async () => {
  const { place, bookingId } = await createPaidBooking(getStackPaymentContext());
  await context.firestore
    .doc(`bookings/${bookingId}`)
    .update({ answerDueAt: new Date(Date.now() + 3_600_000) });
  await openModeration('Bookings');

  await pressCardButton(place, 'Decline');
  await pressButton('Fully booked');
  await pressButton('Decline and refund');

  await waitForRemoval('Decline and refund');
  expect(await readDocument(context, `bookings/${bookingId}`)).toMatchObject({
    status: 'declined',
    declineReason: 'Fully booked.',
    refundAmount: 76,
  });
});

describe('donations', () => {
  test('a moderator adds one', async () => {
    const projectName = `Wells ${createId()}`;
    await openModeration('Donations');

    await pressButton('Add a donation');
    await fillField('Project', projectName);
    await fillField('Amount', '12,50');
    await pressButton('Country');
    await userEvent.press(await screen.findByLabelText('Albania'));
    await pressButton('Save');

    await waitForRemoval('Quarter');
    expect(await findDocuments(context, 'donations', { projectName })).toMatchObject([
      { amount: 12.5, currency: 'EUR', countryCode: 'AL' },
    ]);
  });

  test('a moderator deletes one after confirming', async () => {
    const donation = buildDonation({ projectName: `Wells ${createId()}`, period: '2099-Q1' });
    const donationRef = await context.firestore.collection('donations').add(donation);
    await openModeration('Donations');

    await pressButton(donation.projectName);
    await pressButton('Delete');
    await pressButton('Delete donation');

    await screen.findByText('Add a donation');
    expect(screen.queryByText(donation.projectName)).not.toBeOnTheScreen();
    expect(await readDocument(context, donationRef.path)).toBeUndefined();
  });
});

describe('Our impact, as a guest', () => {
  async function openOurImpact(donations) {
    const { firestore, projectId } = createIsolatedContext();
    await Promise.all(
      donations.map((fields) => firestore.collection('donations').add(buildDonation(fields))),
    );
    await renderApp({ projectId });
    await openTab('Profile');
    await pressButton('Our impact');
  }

  test('announces the first report when there is no donation', async () => {
    await openOurImpact([]);
    expect(await screen.findByText('First donation report coming soon.')).toBeOnTheScreen();
  });

  test('shows one total for each currency', async () => {
    await openOurImpact([
      { amount: 100 },
      { amount: 50, period: '2026-Q3' },
      { amount: 30, currency: 'GBP' },
    ]);
    expect(await screen.findByText('€150')).toBeOnTheScreen();
    expect(screen.getByText('+ £30')).toBeOnTheScreen();
  });
});
