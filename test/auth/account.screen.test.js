import { screen, waitFor } from '@testing-library/react-native';
import { signUp } from '../../auth/services/authService';
import { createFakeDevice } from '../support/app/createFakeDevice';
import { createServiceDependencies } from '../support/app/createServiceDependencies';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton, pressText } from '../support/app/steps';
import { findDocuments, readDocument } from '../support/server/documents';
import { createFavourite, createId, createPlace, createUser } from '../support/server/factories';
import { getStackContext } from '../support/server/serverContext';

const context = getStackContext();
let user;
let place;

beforeEach(async () => {
  [user, place] = await Promise.all([createUser(context), createPlace(context)]);
});
afterEach(() => jest.restoreAllMocks());

function openPlace(options) {
  return renderApp({ initialUrl: `wendwell://places/${place.id}`, ...options });
}

async function openSignIn() {
  const app = await renderApp();
  await pressText('Profile');
  await pressButton('Sign in');
  return app;
}

async function submitSignIn(email, password) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

test("a guest's favourite continues after sign-in", async () => {
  await openPlace();
  await pressButton(`Favourite ${place.name}`);

  await submitSignIn(` ${user.email.toUpperCase()} `, user.password);

  await screen.findByLabelText(`Remove ${place.name} from favourites`);
  await waitFor(async () =>
    expect(await findDocuments(context, 'favourites', { userId: user.id })).toHaveLength(1),
  );
});

test("a guest's tap on + opens Add Place after sign-in", async () => {
  await renderApp();
  await pressButton('Add a place');

  await submitSignIn(user.email, user.password);

  expect(await screen.findByText('Submit for review')).toBeOnTheScreen();
});

test('a wrong password shows the error and leaves the user a guest', async () => {
  const app = await openSignIn();

  await submitSignIn(user.email, 'wrong-password');

  expect(await screen.findByText("That email and password don't match.")).toBeOnTheScreen();
  expect(app.firebaseClient.auth.currentUser).toBeNull();
});

test('Google sign-in creates a profile with the name of the Google account', async () => {
  const app = await openSignIn();
  const claims = { sub: createId(), name: 'Noor Haddad', email: `${createId()}@wendwell.test` };
  app.googleSignIn.getIdToken.mockResolvedValue(JSON.stringify(claims));

  await pressButton('Continue with Google');

  expect(await screen.findByRole('heading', { name: 'Noor Haddad' })).toBeOnTheScreen();
});

test('a sign-up that stopped before the profile was named completes at the next start', async () => {
  const device = createFakeDevice();
  const { firebaseClient } = await createServiceDependencies();
  const newUser = {
    displayName: 'Mei Tanaka',
    email: `${createId()}@wendwell.test`,
    password: 'test-password',
  };
  await signUp({ firebaseClient, storage: device.storage }, newUser);

  await renderApp({ user: newUser, device });
  await pressText('Profile');

  expect(await screen.findByRole('heading', { name: 'Mei Tanaka' })).toBeOnTheScreen();
});

test('the session and favourites survive an offline restart', async () => {
  await createFavourite(context, user, place);
  const app = await renderApp({ user });
  await pressText('Profile');
  await pressText('Favourites');
  await screen.findByText(place.name);
  await app.setIsOnline(false);

  await app.restart();
  await pressText('Profile');
  await screen.findByText(user.displayName);
  await pressText('Favourites');

  expect(await screen.findByText(place.name)).toBeOnTheScreen();
});

test('Undo restores a removed favourite', async () => {
  await createFavourite(context, user, place);
  await openPlace({ user });
  await pressButton(`Remove ${place.name} from favourites`);
  await screen.findByLabelText(`Favourite ${place.name}`);

  await pressButton('Undo');

  expect(await screen.findByLabelText(`Remove ${place.name} from favourites`)).toBeOnTheScreen();
});

test('removing a favourite renders no other row again', async () => {
  const otherPlace = await createPlace(context);
  await createFavourite(context, user, place);
  await createFavourite(context, user, otherPlace);
  const app = await renderApp({ user });
  await pressText('Profile');
  await pressText('Favourites');
  await screen.findByText(otherPlace.name);
  await app.setIsOnline(false);
  const rowProps = screen.getByText(otherPlace.name).props;

  await pressButton(`Remove ${place.name} from favourites`);

  await screen.findByText('Removed from favourites.');
  expect(screen.getByText(otherPlace.name).props).toBe(rowProps);
});

test('an edited name, bio and photo are saved and shown', async () => {
  await renderApp({ user });
  await pressText('Profile');
  await pressButton('Edit');

  await pressButton('Change photo');
  await pressButton('Choose from library');
  await waitFor(() => expect(screen.queryByText('Choose from library')).toBeNull());
  await fillField('Name', ' Inès L. ');
  await fillField('Bio', 'Slow trains.');
  await pressButton('Save');

  await screen.findByRole('heading', { name: 'Inès L.' });
  expect(await readDocument(context, `users/${user.id}`)).toMatchObject({
    displayName: 'Inès L.',
    bio: 'Slow trains.',
    avatarUrl: expect.stringMatching(/^\/photos\//),
  });
});

test('signing out returns to the guest profile', async () => {
  await renderApp({ user });
  await pressText('Profile');
  await pressText('Account and settings');

  await pressText('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Make the guide yours')).toBeOnTheScreen();
});

test('a wrong password does not delete the account', async () => {
  await renderApp({ user });
  await pressText('Profile');
  await pressText('Account and settings');
  await pressText('Delete account');

  await fillField('Password', 'wrong-password');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText("That password isn't right.");
  expect(await context.auth.getUser(user.id)).toMatchObject({ email: user.email });
});

test('"I was here" counts the traveller and the tag that they saw', async () => {
  await openPlace({ user });

  await pressButton('I was here');
  await pressText('Grows or serves food raised without synthetic pesticides.');
  await pressButton('Confirm my visit');

  await screen.findByText('Confirmed by 1 traveller');
  expect(screen.getByRole('progressbar', { name: 'Organic' })).toHaveAccessibilityValue({
    now: 100,
  });
});

test("a member's usage event carries its name and nothing else", async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');

  const app = await openPlace({ user });

  expect(fetchSpy).toHaveBeenCalledWith(`${app.config.webBaseUrl}/usage`, {
    method: 'POST',
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json' },
    body: '{"eventName":"placeViewed"}',
  });
});
