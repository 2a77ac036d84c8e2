import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/renderApp';
import { openModeration, pressCardButton } from '../support/app/reviewSteps';
import { callHandler } from '../support/server/callHandler';
import { readDocument } from '../support/server/documents';
import { createFollow, createModerator, createUser } from '../support/server/factories';
import { createQueueFixture } from '../support/server/queueFactories';
import { getStackContext } from '../support/server/serverContext';
import { enablePush, openSocialTab } from '../support/social/steps';

const context = getStackContext();
const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(context);
afterEach(deleteQueuedPlaces);

function waitForPush({ pushGateway }, data) {
  return waitFor(() => expect(pushGateway.deliveredMessages).toMatchObject([{ data }]));
}

test('publish a place: it is on the map, and its submitter is notified and credited', async () => {
  const submitter = await createUser(context);
  const place = await createQueuedPlace({ submittedBy: submitter.id });
  const submitterApp = await renderApp({ user: submitter });
  await enablePush(submitterApp);
  await submitterApp.close();

  await openModeration('Pending');
  await pressCardButton(place, 'Publish');
  await screen.findByText(`${place.name} is now in the guide.`);
  await submitterApp.restart();

  expect(await screen.findByTestId(`pin-${place.id}`)).toBeOnTheScreen();
  await waitForPush(submitterApp, { kind: 'placePublished', placeId: place.id });
  expect(await readDocument(context, `users/${submitter.id}`)).toMatchObject({
    publishedPlaceCount: 1,
  });
});

test('follow feed: a follower is notified of a new place and sees it in the feed', async () => {
  const [follower, followee, moderator] = await Promise.all([
    createUser(context),
    createUser(context),
    createModerator(context),
  ]);
  await createFollow(context, follower, followee);
  const place = await createQueuedPlace({ submittedBy: followee.id });
  const app = await openSocialTab(follower);
  await enablePush(app);

  await callHandler(context, moderator, 'moderatePlace', { placeId: place.id, action: 'publish' });

  await waitForPush(app, { kind: 'followeePublished', placeId: place.id });
  expect(await screen.findByText(`${followee.displayName} discovered a place`)).toBeVisible();
  expect(screen.getByText(place.name)).toBeVisible();
});
