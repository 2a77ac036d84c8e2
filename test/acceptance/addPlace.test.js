import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice, createPhotoUri } from '../support/app/createFakeDevice';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton, pressText, selectOption } from '../support/app/steps';
import { findDocuments } from '../support/server/documents';
import { createId, createPlace, createUser } from '../support/server/factories';
import { getStackContext } from '../support/server/serverContext';

const THANKS = 'Thanks — the team and community will review it.';
const QUEUED = "Draft saved. We'll send it when you're online.";
const DESCRIPTION = 'Net fishers guide trips and plant coral.';
const context = getStackContext();
let user;
let device;

beforeEach(async () => {
  user = await createUser(context);
  // Each test has its own position, so that no other test's place is a duplicate.
  device = createFakeDevice({ position: { lat: Math.random() * 60, lng: Math.random() * 120 } });
});

async function openAddPlace() {
  const app = await renderApp({ user, device });
  await pressButton('Add a place');
  return app;
}

async function fillForm() {
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByText('Cover');
  await fillField('Name', 'Reef Boat Trips');
  await selectOption('Category', 'activity');
  await fillField('Why does it matter?', DESCRIPTION);
}

async function submitForm(expectedText = THANKS) {
  await pressButton('Submit for review');
  await screen.findByText(expectedText);
}

async function movePin(center) {
  await pressButton('Move pin');
  await screen.findByText('Where is it?');
  await fireEventAsync(screen.getAllByTestId('map').at(-1), 'pan', { center, zoom: 15 });
  await pressButton('Use this spot');
}

async function openSubmissions() {
  await pressText('Profile');
  await pressText('My submissions');
}

function findPendingPlaces() {
  return findDocuments(context, 'places', { submittedBy: user.id, status: 'pending' });
}

test('submit a place: it is pending in My submissions and absent from Explore', async () => {
  const app = await openAddPlace();
  await fillForm();
  await submitForm();

  await app.restart();
  await openSubmissions();

  const [place] = await findPendingPlaces();
  expect(await screen.findByRole('button', { name: /Reef Boat Trips/ })).toHaveTextContent(
    /Pending/,
  );
  expect(place).toMatchObject({ ...device.location.position, address: 'Jalan Raya 8' });
  expect(screen.queryByTestId(`pin-${place.id}`, { hidden: true })).toBeNull();
});

test('offline draft: it is saved on the device and submitted on reconnect', async () => {
  device.network.isOnline = false;
  const app = await openAddPlace();
  await fillForm();
  await submitForm(QUEUED);
  await app.restart();

  await app.setIsOnline(true);

  await waitFor(async () => expect(await findPendingPlaces()).toHaveLength(1));
});

test('location denied: a pin picker is shown instead of a prefilled location', async () => {
  device.location.permission = 'denied';

  await openAddPlace();

  expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address', { hidden: true })).toHaveDisplayValue('');
});

test('the place is submitted at the pin that the user moved', async () => {
  const center = { lat: -device.location.position.lat, lng: 20 };
  await openAddPlace();
  await fillForm();

  await movePin(center);
  await submitForm();

  expect(await findPendingPlaces()).toMatchObject([center]);
});

describe('moving the pin to another town', () => {
  const PARIS = { lat: 48.86, lng: 2.35 };
  const PARIS_ADDRESS = { address: 'Rue Cler', town: 'Paris', countryCode: 'FR' };

  test('keeps an address that the user has just typed', async () => {
    await openAddPlace();
    await screen.findByDisplayValue('Ubud');
    await fillField('Address', 'Behind the market');
    device.geocoder.findAddress.mockResolvedValue(PARIS_ADDRESS);

    await movePin(PARIS);

    await screen.findByDisplayValue('Paris');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Behind the market');
  });

  test('replaces the address of a resumed draft', async () => {
    const app = await openAddPlace();
    await screen.findByDisplayValue('Ubud');
    await fillField('Name', 'Market Kitchen');
    await screen.findByText('Saved');
    await app.restart();
    await pressButton('Add a place');
    await pressButton('Continue');
    device.geocoder.findAddress.mockResolvedValue(PARIS_ADDRESS);

    await movePin(PARIS);

    expect(await screen.findByDisplayValue('Rue Cler')).toBeOnTheScreen();
  });
});

test('returning to the app after a stale offline event sends the queued draft', async () => {
  device.network.isOnline = false;
  const app = await openAddPlace();
  await fillForm();
  await submitForm(QUEUED);
  await app.setAppState('background');
  device.network.isOnline = true;

  await app.setAppState('active');

  expect(await screen.findByText(THANKS)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Offline', { hidden: true })).toBeNull());
});

test('when the geocoder fails, the pin is kept and the address is entered by hand', async () => {
  device.geocoder.findAddress.mockRejectedValue(new Error('Geocoder unavailable'));
  await openAddPlace();
  await fillForm();

  await fillField('Address', 'Behind the harbour');
  await pressButton('Country');
  await fillField('Search countries', 'portu');
  await pressText('Portugal');
  await submitForm();

  expect(await findPendingPlaces()).toMatchObject([
    { ...device.location.position, address: 'Behind the harbour', countryCode: 'PT' },
  ]);
});

test.each([
  { buttonName: 'Remove photo 1', expectedIndexes: [1, 2] },
  { buttonName: 'Make photo 3 the cover', expectedIndexes: [2, 0, 1] },
])('"$buttonName" submits photos $expectedIndexes', async ({ buttonName, expectedIndexes }) => {
  device.photoPicker.pickPhotos.mockResolvedValue(Array(3).fill(await createPhotoUri()));
  const copyFile = jest.spyOn(device.files, 'copyFile');
  await openAddPlace();
  await fillForm();

  await pressButton(buttonName);
  await submitForm();

  const pickedUrls = copyFile.mock.calls.map(
    ([, path]) => `/photos/${path.match(/([\w-]+)\.jpg$/)[1]}`,
  );
  expect(await findPendingPlaces()).toMatchObject([
    { photoUrls: expectedIndexes.map((index) => pickedUrls[index]) },
  ]);
});

test('a likely duplicate is shown, and the place can still be submitted', async () => {
  await createPlace(context, {
    ...device.location.position,
    name: 'Reef Boat Trip',
    category: 'activity',
  });
  await openAddPlace();
  await fillForm();

  await submitForm('Reef Boat Trip');
  await pressButton('Submit anyway');

  expect(await screen.findByText(THANKS)).toBeOnTheScreen();
});

test('typed text is there to continue after a restart', async () => {
  const app = await openAddPlace();
  await fillField('Why does it matter?', 'Half a thought');
  await screen.findByText('Saved');

  await app.restart();
  await pressButton('Add a place');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a rejected place is corrected and sent as a new submission without retyping', async () => {
  const photoId = createId();
  await context.firestore.doc(`photos/${photoId}`).set({ ownerId: user.id });
  const { name, photoUrls } = await createPlace(context, {
    ...device.location.position,
    status: 'rejected',
    rejectReason: 'Say who benefits.',
    submittedBy: user.id,
    photoUrls: [`/photos/${photoId}`],
  });
  await renderApp({ user, device });
  await openSubmissions();

  await pressButton('Correct and resubmit');
  await fillField('Why does it matter?', DESCRIPTION);
  await submitForm();

  expect(await findPendingPlaces()).toMatchObject([{ name, photoUrls, description: DESCRIPTION }]);
});

test('a pending place can be withdrawn', async () => {
  await createPlace(context, { status: 'pending', submittedBy: user.id });
  await renderApp({ user, device });
  await openSubmissions();

  await pressButton('Withdraw');
  await pressButton('Withdraw place');

  await screen.findByText('Share a place that does good');
  expect(await findPendingPlaces()).toEqual([]);
});
