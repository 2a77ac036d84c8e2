import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import {
  findQueueCard,
  openModeration,
  openTab,
  openVotingQueue,
  pressCardButton,
  skipToPlace,
  waitForRemoval,
} from '../support/app/reviewSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/steps';
import { callHandler } from '../support/server/callHandler';
import { findDocuments, readDocument } from '../support/server/documents';
import {
  createModerator,
  createReport,
  createUser,
  createVoter,
} from '../support/server/factories';
import { createQueueFixture } from '../support/server/queueFactories';
import { getStackContext } from '../support/server/serverContext';

const context = getStackContext();
const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(context);
afterEach(deleteQueuedPlaces);

const readVotes = (place) => findDocuments(context, `places/${place.id}/votes`);

describe('voting', () => {
  async function openNewPlace() {
    const [voter, place] = await Promise.all([createVoter(context), createQueuedPlace()]);
    const app = await openVotingQueue(voter);
    await skipToPlace(place);
    return { app, place };
  }

  test('voting blocked below threshold: 4 published places leave the queue inaccessible', async () => {
    await renderApp({ user: await createUser(context, { publishedPlaceCount: 4 }) });
    await openTab('Social');

    await userEvent.press(await screen.findByText('Add 1 more place to vote'));

    expect(screen.getByText('4 / 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Validate places' })).not.toBeOnTheScreen();
    expect(screen.queryByText('Your votes')).not.toBeOnTheScreen();
  });

  test('voting allowed at threshold: the tally shows 1 approve, and own places never appear', async () => {
    const voter = await createVoter(context);
    const ownPlace = await createQueuedPlace({ submittedBy: voter.id, createdAt: new Date(0) });
    const place = await createQueuedPlace();
    const voterApp = await openVotingQueue(voter);
    expect(await skipToPlace(place)).not.toContain(ownPlace.name);

    await pressButton('Approve');
    await waitForRemoval(place.name);
    await voterApp.close();

    await openModeration('Pending');
    expect((await findQueueCard(place)).getByText('1 approve · 0 reject')).toBeOnTheScreen();
  });

  test('reject needs a reason: the vote is blocked and the field is highlighted', async () => {
    const { place } = await openNewPlace();

    await pressButton('Reject');
    await pressButton('Vote to reject');

    await screen.findByText('Please give a reason.');
    expect(screen.getByLabelText('Reason')).toHaveProp('aria-invalid', true);
    expect(await readVotes(place)).toEqual([]);
  });

  test('a refresh after a vote skips no place', async () => {
    // Older than every other test's places, and adjacent in the queue.
    const createdAt = subYears(new Date(), 100);
    const places = [await createQueuedPlace({ createdAt }), await createQueuedPlace({ createdAt })];
    const [firstPlace, secondPlace] = places.sort((first, second) =>
      first.id < second.id ? -1 : 1,
    );
    const app = await openVotingQueue(await createVoter(context));
    await skipToPlace(firstPlace);
    await pressButton('Approve');
    await screen.findByText(secondPlace.name);
    await context.firestore.doc(`places/${secondPlace.id}`).update({ name: 'Refreshed Homestay' });

    await act(async () => app.pushGateway.deliverMessage({ data: {} }));

    expect(await screen.findByText('Refreshed Homestay')).toBeOnTheScreen();
  });

  test('an earlier vote can be changed while the place is pending', async () => {
    const [voter, place] = await Promise.all([createVoter(context), createQueuedPlace()]);
    await callHandler(context, voter, 'castVote', { placeId: place.id, decision: 'approve' });
    await openVotingQueue(voter);
    await screen.findByText(/^1 of |all caught up/);

    await pressButton('Your votes');
    await pressButton(place.name);
    await pressButton('Reject');
    await pressButton('Already in the guide');
    await pressButton('Vote to reject');

    await screen.findByText('You rejected');
    expect(await readVotes(place)).toMatchObject([
      { decision: 'reject', reason: 'Already in the guide.' },
    ]);
  });

  test('a place that was decided meanwhile says so and leaves the queue', async () => {
    const { place } = await openNewPlace();
    await callHandler(context, await createModerator(context), 'moderatePlace', {
      placeId: place.id,
      action: 'publish',
    });

    await pressButton('Approve');

    await screen.findByText('Voting on that place has just closed.');
    expect(screen.queryByText(place.name)).not.toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { app } = await openNewPlace();

    await app.setIsOnline(false);

    await screen.findByText("You're offline.");
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

describe('reporting', () => {
  let user;
  let place;
  beforeEach(async () => {
    [user, place] = await Promise.all([
      createUser(context),
      createQueuedPlace({ status: 'published' }),
    ]);
  });

  async function openReportScreen() {
    const app = await renderApp({ user, initialUrl: `wendwell://places/${place.id}` });
    await pressButton('Report');
    return app;
  }

  test('report then uphold: the place is unpublished and disappears from Search', async () => {
    const reporterApp = await openReportScreen();
    await userEvent.press(await screen.findByLabelText('Closed'));
    await pressButton('Send report');
    await screen.findByText("Thanks, we've got your report");
    await reporterApp.close();
    await waitFor(async () =>
      expect(await readDocument(context, `reportQueue/${place.id}`)).toBeDefined(),
    );

    await openModeration('Reports');
    await pressCardButton(place, 'Uphold');
    await pressButton('Uphold and unpublish');
    await waitForRemoval('Uphold and unpublish');

    expect(await readDocument(context, `places/${place.id}`)).toMatchObject({
      status: 'unpublished',
      rejectReason: 'Closed.',
    });
    await pressButton('Back');
    await openTab('Explore');
    await pressButton('Places, towns, countries');
    await userEvent.paste(await screen.findByRole('searchbox'), place.name);
    expect(await screen.findByText('No places yet — suggest one')).toBeOnTheScreen();
  });

  test('a retry after a lost reply shows the receipt', async () => {
    await openReportScreen();
    await userEvent.press(await screen.findByLabelText('Closed'));
    const sendRequest = global.fetch;
    const fetchSpy = jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      if (String(url).includes(':commit')) throw new TypeError('Network request failed');
      return response;
    });
    await pressButton('Send report');
    await screen.findByText(/couldn't reach Wendwell/);
    fetchSpy.mockRestore();

    await pressButton('Send report');

    await screen.findByText("Thanks, we've got your report");
    expect(await findDocuments(context, 'reports', { placeId: place.id })).toHaveLength(1);
  });

  test('an open report is shown instead of the form', async () => {
    await createReport(context, user, place);

    await openReportScreen();

    expect(await screen.findByText("You've already reported this place")).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const app = await openReportScreen();

    await app.setIsOnline(false);

    await screen.findByText("You're offline.");
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});
