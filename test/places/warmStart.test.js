import { setImmediate } from 'node:timers/promises';
import { createPlaceIndexStore } from '../../places/services/placeIndexStore.js';
import { createServiceDependencies } from '../support/app/createServiceDependencies.js';
import { createPlace } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';

afterEach(() => jest.restoreAllMocks());

test('a warm start has the stored places before any request returns', async () => {
  const context = createIsolatedContext();
  const place = await createPlace(context);
  const dependencies = await createServiceDependencies({ projectId: context.projectId });
  await createPlaceIndexStore(dependencies).getState().sync();
  jest.spyOn(global, 'fetch').mockReturnValue(new Promise(() => {}));

  const store = createPlaceIndexStore(dependencies);
  store.getState().sync();
  await setImmediate();

  expect(store.getState()).toMatchObject({ isSyncing: true, summaries: [{ id: place.id }] });
});
