import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/app/createFakeDevice';
import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton, pressText } from '../support/app/steps';
import { createPlace } from '../support/server/factories';
import { createIsolatedContext } from '../support/server/serverContext';

const NO_PLACES = 'No places yet — suggest one';
const SEARCH_LABEL = 'Places, towns, countries';
const LISBON = { town: 'Lisbon', countryCode: 'PT', lat: 38.72, lng: -9.14 };
const SIEM_REAP = { town: 'Siem Reap', countryCode: 'KH', lat: 13.3622, lng: 103.8597 };
const context = createIsolatedContext();
let cafe;
let stackedPlaces;

beforeAll(async () => {
  cafe = await createPlace(context, {
    ...LISBON,
    name: 'Café São João',
    category: 'restaurant',
    impactTags: ['cooperative'],
    website: 'www.example.org/stay',
  });
  stackedPlaces = [
    await createPlace(context, { ...SIEM_REAP, name: 'Lotus Rooms' }),
    await createPlace(context, { ...SIEM_REAP, name: 'Lotus Kitchen', category: 'restaurant' }),
  ];
  for (let number = 9; number >= 1; number -= 1) {
    await createPlace(context, { name: `Homestay ${number}`, lat: -8.5069 + number / 100 });
  }
});

async function openExplore(options) {
  const app = await renderApp({ projectId: context.projectId, ...options });
  await screen.findByText('12 places worldwide');
  return app;
}

function panTo(center) {
  return fireEventAsync(screen.getByTestId('map'), 'pan', { center, zoom: 11 });
}

async function searchFor(queryText) {
  await pressText(SEARCH_LABEL);
  await fillField(SEARCH_LABEL, queryText);
}

test('place visibility: an empty database shows an empty map and "No places yet — suggest one"', async () => {
  await renderApp({ projectId: createIsolatedContext().projectId });

  expect(await screen.findByText(NO_PLACES)).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeEmptyElement();
});

describe('the map', () => {
  test('neither asks for the location nor shows distances at start', async () => {
    const app = await openExplore();

    expect(app.location.requestPermission).not.toHaveBeenCalled();
    expect(screen.queryByText(/\d km/)).toBeNull();
  });

  test('locate lists the nearest places first, with their distances', async () => {
    await openExplore();

    await pressButton('Show my location');

    await screen.findByText('9 places near Ubud');
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Homestay/ });
    expect(firstRow).toHaveTextContent(/Homestay 1.*1\.1 km/);
    expect(secondRow).toHaveTextContent(/Homestay 2.*2\.2 km/);
  });

  test('the location banner opens Settings once the permission is denied', async () => {
    const app = await openExplore({ locationPermission: 'denied' });

    await pressButton('Enable');

    expect(app.location.openSettings).toHaveBeenCalled();
  });

  test('a category filters the pins and the list', async () => {
    await openExplore();

    await pressText('Eat');

    expect(await screen.findByText('2 places worldwide')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^pin-/)).toHaveLength(2);
  });

  test('the list follows a pan only after "Search this area"', async () => {
    await openExplore();
    await panTo(LISBON);
    expect(screen.getByText('12 places worldwide')).toBeOnTheScreen();

    await pressText('Search this area');

    expect(screen.getByText('1 place near Lisbon')).toBeOnTheScreen();
  });

  test('a pan renders no row again and keeps the source of the pins', async () => {
    await openExplore();
    const rowProps = screen.getByText(cafe.name).props;
    const { places } = screen.getByTestId('map').props;

    await panTo(SIEM_REAP);

    expect(screen.getByText(cafe.name).props).toBe(rowProps);
    expect(screen.getByTestId('map').props.places).toBe(places);
  });

  test('a restart returns to the last viewed area', async () => {
    const app = await openExplore();
    await panTo(SIEM_REAP);

    await app.restart();

    expect(await screen.findByText('2 places near Siem Reap')).toBeOnTheScreen();
  });

  test.each(['Lotus Rooms', 'Lotus Kitchen'])(
    '%s opens from the coordinate that it shares',
    async (name) => {
      await openExplore();

      await fireEventAsync(
        screen.getByTestId('map'),
        'placesPress',
        stackedPlaces.map(({ id }) => id),
      );
      await screen.findByText('2 places at this spot');
      await pressText(name);

      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  test('the list works in a build without a map', async () => {
    const device = createFakeDevice();
    device.map.isAvailable = false;
    await openExplore({ device });

    await pressButton('Show my location');

    expect(await screen.findByText('9 places near Ubud')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('an impact tag filters the results', async () => {
    await openExplore();
    await searchFor('');

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Cooperative' }));

    expect(await screen.findByText('1 place')).toBeOnTheScreen();
  });

  test('a town opens the map on its places', async () => {
    await openExplore();
    await searchFor('siem');

    await pressText('Siem Reap, Cambodia');

    expect(await screen.findByText('2 places near Siem Reap')).toBeOnTheScreen();
  });

  test('a query that opened a place is a recent search after a restart', async () => {
    const app = await openExplore();
    await searchFor('cafe sao joao');
    await pressText(cafe.name);

    await app.restart();
    await searchFor('');

    expect(await screen.findByText('cafe sao joao')).toBeOnTheScreen();
  });
});

test('a website without a scheme opens over https', async () => {
  const app = await openExplore();
  await pressText(cafe.name);

  await pressButton('Website');

  expect(app.browser.openPage).toHaveBeenCalledWith('https://www.example.org/stay');
});

describe('offline', () => {
  test('a cold start shows the twelve stored places and the offline chip', async () => {
    const app = await openExplore();
    await app.setIsOnline(false);

    await app.restart();

    expect(await screen.findByText('12 places worldwide')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.queryByText(NO_PLACES)).toBeNull();
  });

  test('a place that "Search this area" found opens without having been viewed', async () => {
    const app = await openExplore();
    await panTo(LISBON);
    await pressText('Search this area');
    await waitFor(() => expect(app.storage.values.has(`cache:place:${cafe.id}`)).toBe(true));
    await app.setIsOnline(false);

    await pressText(cafe.name);

    expect(await screen.findByText(cafe.description)).toBeOnTheScreen();
  });

  test('a first start shows the cause, not an empty guide', async () => {
    await renderApp({ projectId: context.projectId, isOnline: false });

    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
    expect(screen.queryByText(NO_PLACES)).toBeNull();
  });

  test('a place viewed earlier opens with its description', async () => {
    const app = await openExplore();
    await pressText(cafe.name);
    await screen.findByText(cafe.description);
    await app.setIsOnline(false);

    await app.restart({ initialUrl: `wendwell://places/${cafe.id}` });

    expect(await screen.findByText(cafe.description)).toBeOnTheScreen();
  });
});

test.each(['{"corrupt', '{}', '7'])(
  'the app starts when every stored value is %s',
  async (text) => {
    const app = await openExplore();
    await waitFor(() => expect(app.storage.values.has('lastViewport')).toBe(true));
    app.storage.values.forEach((_, key) => app.storage.values.set(key, text));

    await app.restart();

    expect(await screen.findByText('12 places worldwide')).toBeOnTheScreen();
  },
);
