import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/steps';
import { findDocuments, readDocument } from '../support/server/documents';
import { createPlace, createUser } from '../support/server/factories';
import { getStackContext } from '../support/server/serverContext';
import { createNotification } from '../support/social/factories';
import { enablePush, openSocialTab } from '../support/social/steps';

const context = getStackContext();
let user;

function waitForTokenCount(tokenOwner, expectedCount) {
  return waitFor(async () => {
    const tokens = await findDocuments(context, 'deviceTokens', { userId: tokenOwner.id });
    expect(tokens).toHaveLength(expectedCount);
  });
}

async function openSettings() {
  const app = await openSocialTab(user);
  await pressButton('Notifications');
  await pressButton('Notification settings');
  return app;
}

beforeEach(async () => {
  user = await createUser(context);
});

test('the permission is not requested before the user taps Turn on', async () => {
  const { pushGateway } = await openSettings();
  expect(await pushGateway.getPermission()).toBe('undetermined');

  await pressButton('Turn on');

  await waitForTokenCount(user, 1);
});

test('a sign-out while offline removes the token after reconnecting', async () => {
  const app = await renderApp({ user });
  await enablePush(app);
  await app.setIsOnline(false);

  await app.signOut();
  await app.setIsOnline(true);

  await waitForTokenCount(user, 0);
});

test('the token belongs to the account that signed in last', async () => {
  const nextUser = await createUser(context);
  const app = await renderApp({ user });
  await enablePush(app);

  await app.signOut();
  await app.signIn(nextUser);

  await waitForTokenCount(nextUser, 1);
  await waitForTokenCount(user, 0);
});

test('a tapped notification opens its place', async () => {
  const place = await createPlace(context);
  const app = await renderApp({ user });
  await enablePush(app);

  const data = { kind: 'followeePublished', placeId: place.id };
  await act(async () => app.pushGateway.deliverMessage({ data, wasTapped: true }));

  expect(await screen.findByText(place.description)).toBeVisible();
});

test('opening the list clears the unread badge', async () => {
  await createNotification(context, user);
  const { placeName } = await createNotification(context, user);
  await openSocialTab(user);

  await pressButton('Notifications, 2 unread');
  await screen.findByText(placeName);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
});

test('turning a kind off stores it for the server', async () => {
  await openSettings();

  await fireEventAsync(await screen.findByLabelText('Your bookings'), 'valueChange', false);

  await waitFor(async () =>
    expect(await readDocument(context, `userSettings/${user.id}`)).toEqual({
      disabledNotificationTopics: ['bookings'],
    }),
  );
});

test('a switch that could not be saved returns to its stored position', async () => {
  const app = await openSettings();
  const topicSwitch = await screen.findByLabelText('Your bookings');
  await app.setIsOnline(false);

  await fireEventAsync(topicSwitch, 'valueChange', false);

  await screen.findByText("You're offline.");
  await waitFor(() =>
    expect(topicSwitch).toHaveProp(Platform.select({ ios: 'value', android: 'on' }), true),
  );
});
