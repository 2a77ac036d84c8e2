import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/app/createFakeDevice';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/steps';
import { createPlace } from '../support/server/factories';
import { createIsolatedContext } from '../support/server/serverContext';

const context = createIsolatedContext();
const { projectId } = context;
const PORTO = { town: 'Porto', countryCode: 'PT', lat: 41.15, lng: -8.61 };
const places = {};

const START_MODES = {
  cold: (initialUrl, options) => renderApp({ projectId, initialUrl, ...options }),
  warm: async (url, options) => {
    const app = await renderApp({ projectId, ...options });
    await app.openLink(url);
    return app;
  },
};

beforeAll(async () => {
  places.homestay = await createPlace(context, { name: 'Ubud Homestay' });
  places.kitchen = await createPlace(context, {
    ...PORTO,
    name: 'Porto Kitchen',
    category: 'restaurant',
  });
  places.hostel = await createPlace(context, { ...PORTO, name: 'Porto Hostel' });
});

describe.each(Object.entries(START_MODES))('from a %s start', (_mode, openLink) => {
  test('a place link opens Place Detail, and Back leads to the tabs', async () => {
    await openLink(`wendwell://places/${places.homestay.id}`);
    expect(await screen.findByText(places.homestay.description)).toBeVisible();

    await pressButton('Back');

    expect(await screen.findByLabelText('Explore')).toBeVisible();
  });

  test('a shortcut link filters Explore and centres it on the town', async () => {
    await openLink('wendwell://explore?category=restaurant&locationQuery=porto');

    expect(await screen.findByText('1 place near Porto')).toBeVisible();
    expect(screen.getByText('Porto Kitchen')).toBeVisible();
    expect(screen.queryByText('Porto Hostel')).toBeNull();
  });

  test('the nearby link centres Explore on the user', async () => {
    await openLink('wendwell://explore?nearby=true');

    expect(await screen.findByText('1 place near Ubud')).toBeVisible();
  });

  test('a malformed link says that it leads nowhere', async () => {
    await openLink('wendwell://places/%E0%A4%A');

    expect(await screen.findByText('This link leads nowhere')).toBeVisible();
  });
});

test('a universal link opens the same screen as an app link', async () => {
  const app = await renderApp({ projectId });

  await app.openLink(`${app.config.webBaseUrl}/places/${places.homestay.id}?utm_source=chat`);

  expect(await screen.findByText(places.homestay.description)).toBeVisible();
});

test('an App Intent that launched the app opens Explore on its town', async () => {
  const device = createFakeDevice();
  device.shortcuts.subscribe.mockImplementation((listener) => {
    listener('wendwell://explore?category=accommodation&locationQuery=Porto');
    return () => {};
  });

  await renderApp({ projectId, device });

  expect(await screen.findByText('1 place near Porto')).toBeVisible();
  expect(screen.getByText('Porto Hostel')).toBeVisible();
});

test('an App Intent closes the open screen to show Explore', async () => {
  const app = await renderApp({ projectId, initialUrl: `wendwell://places/${places.homestay.id}` });
  await waitFor(() => expect(app.shortcuts.subscribe).toHaveBeenCalled());
  const [listener] = app.shortcuts.subscribe.mock.lastCall;

  await act(async () => listener('wendwell://explore?category=restaurant&locationQuery=Porto'));

  expect(await screen.findByText('1 place near Porto')).toBeVisible();
});

test("the no-location widget's link leads to a preview that asks for the location", async () => {
  const { location } = await renderApp({ projectId, initialUrl: 'wendwell://widgets' });
  await screen.findByText('Turn on location');
  expect(location.requestPermission).not.toHaveBeenCalled();

  await pressButton('Enable');

  expect(await screen.findByText('Ubud Homestay')).toBeVisible();
});
