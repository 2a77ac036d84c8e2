import { inMemoryPersistence } from 'firebase/auth';
import { connectToStack } from '../../dev/connectToStack';
import { STACKS } from '../../dev/stack/stacks';
import {
  readWidgetSnapshot,
  syncWidgets,
  updateWidgets,
} from '../../widgets/services/widgetService';
import { createFakeDevice } from '../support/app/createFakeDevice';
import { createPlace } from '../support/server/factories';
import { createIsolatedContext } from '../support/server/serverContext';
import { SNAPSHOT_CASES, UBUD_POSITION, WIDGET_PLACES } from '../support/widgetFixtures';

let device;
const getDrawnSnapshot = () => device.widgets.update.mock.lastCall[0];

beforeEach(() => {
  device = createFakeDevice({ locationPermission: 'granted' });
});

test('the nearest-place widget shows the closest place and its distance', async () => {
  await updateWidgets(device, WIDGET_PLACES, UBUD_POSITION);

  expect(getDrawnSnapshot().NearestPlace).toMatchObject({
    title: 'Sawah Homestay',
    subtitle: 'Stay · Ubud',
    detail: expect.stringMatching(/^1\.2\skm$/),
    url: 'wendwell://places/ubud',
  });
});

test('the newest-place widget shows the last published place', async () => {
  await updateWidgets(device, WIDGET_PLACES, UBUD_POSITION);

  expect(getDrawnSnapshot().NewestPlace).toMatchObject({
    title: 'Tasca Nova',
    subtitle: 'Eat · Lisbon, Portugal',
    url: 'wendwell://places/lisbon',
  });
});

test.each(SNAPSHOT_CASES)('the %s snapshot holds only strings', (_state, snapshot) => {
  const values = Object.values(snapshot).flatMap(Object.values);

  expect(values.filter((value) => typeof value !== 'string')).toEqual([]);
});

test('revoking the location permission deletes the stored position', async () => {
  await updateWidgets(device, WIDGET_PLACES, UBUD_POSITION);
  device.location.permission = 'denied';

  await updateWidgets(device, WIDGET_PLACES, null);

  expect(getDrawnSnapshot().NearestPlace).toMatchObject({
    state: 'noLocation',
    url: 'wendwell://widgets',
  });
  expect(device.storage.values.get('widgetPosition')).toBe('null');
});

test('the drawn snapshot can be read back without the app', async () => {
  await updateWidgets(device, WIDGET_PLACES, UBUD_POSITION);

  expect(await readWidgetSnapshot(device)).toEqual(getDrawnSnapshot());
});

test('a corrupt snapshot reads as no data', async () => {
  await device.storage.setItem('widgetSnapshot', '{"Near');

  expect(await readWidgetSnapshot(device)).toMatchObject({
    NearestPlace: { state: 'noData' },
    NewestPlace: { state: 'noData' },
  });
});

test('the background task measures a new place from the last foreground position', async () => {
  const context = createIsolatedContext();
  const { projectId } = context;
  const connection = connectToStack(
    { ...STACKS.test, projectId },
    { authPersistence: inMemoryPersistence, appName: projectId },
  );
  await updateWidgets(device, [], UBUD_POSITION);
  const place = await createPlace(context);

  await syncWidgets({ ...connection, ...device });

  expect(getDrawnSnapshot().NearestPlace.title).toBe(place.name);
  expect(device.location.getPosition).not.toHaveBeenCalled();
});
