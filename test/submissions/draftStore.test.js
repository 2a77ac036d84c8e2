import { createDraftStore, getDraftDirectory } from '../../submissions/services/draftStore.js';
import { STACKS } from '../../dev/stack/stacks.js';
import { cachePlace, readStoredPlace } from '../../places/services/placeCache.js';
import { createPendingPlace } from '../../submissions/services/submissionService.js';
import { createServiceDependencies, signInAs } from '../support/app/createServiceDependencies.js';
import { FAULTS, startFaultProxy } from '../support/network/faultProxy.js';
import { findDocuments } from '../support/server/documents.js';
import {
  buildImage,
  buildPlaceContent,
  createId,
  createPhoto,
  createUser,
} from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

const context = getStackContext();
let proxy;
let user;
let dependencies;
let draftId;

beforeAll(async () => {
  proxy = await startFaultProxy(STACKS.test);
});
afterAll(() => proxy.close());

beforeEach(async () => {
  user = await createUser(context);
  dependencies = await createServiceDependencies({ user, stack: proxy.stack });
  draftId = createId();
});

/** Each call stands for a new start of the app on the same device. */
function openStore(owner = user) {
  return createDraftStore(dependencies, owner.id, jest.fn());
}

async function restartAndSync(owner) {
  const store = openStore(owner);
  await store.getState().sync();
  return store.getState();
}

async function buildValues(photoCount) {
  const photos = Array.from({ length: photoCount }, createId).map((id) => ({
    id,
    path: `${getDraftDirectory(user.id, draftId)}/${id}.jpg`,
  }));
  const bytes = await buildImage().jpeg().toBuffer();
  photos.forEach(({ path }) => dependencies.files.bytesByPath.set(path, bytes));
  return buildPlaceContent({ photos });
}

async function submit(values, faultOptions = { fault: null }) {
  const store = openStore();
  await proxy.runWithFault(faultOptions, async () => {
    await store.getState().queueDraft(draftId, values);
    await store.getState().sync();
  });
  return store.getState();
}

function findSubmissions(submitter = user) {
  return findDocuments(context, 'places', { submittedBy: submitter.id });
}

const STEPS = ['the first read', 'upload 1', 'upload 2', 'the final write'];

describe.each(FAULTS)('with fault %s', (fault) => {
  test.each(STEPS)('at %s, a restart gives one pending place with all its photos', async (step) => {
    const values = await buildValues(2);
    const interrupted = await submit(values, { fault, firstRequestIndex: STEPS.indexOf(step) });

    const restarted = await restartAndSync();

    expect(interrupted.drafts).toMatchObject([{ isQueued: true }]);
    expect(restarted.drafts).toEqual([]);
    expect(await findSubmissions()).toMatchObject([
      { status: 'pending', photoUrls: values.photos.map(({ id }) => `/photos/${id}`) },
    ]);
    expect(await findDocuments(context, 'photos', { ownerId: user.id })).toHaveLength(2);
  });
});

test('a retry skips the photos that are already uploaded', async () => {
  await submit(await buildValues(2), {
    fault: 'refuse',
    firstRequestIndex: STEPS.indexOf('the final write'),
  });

  const requestCount = await proxy.countRequests(restartAndSync);

  expect(requestCount).toBe(2);
});

test('repeating the final write succeeds and changes nothing', async () => {
  const submission = {
    placeId: draftId,
    userId: user.id,
    values: buildPlaceContent(),
    photoUrls: [await createPhoto(context, user.id)],
  };
  await createPendingPlace(dependencies.firebaseClient, submission);

  await createPendingPlace(dependencies.firebaseClient, submission);

  expect(await findSubmissions()).toHaveLength(1);
});

test('an autosave that overlaps the submission does not take the draft out of the queue', async () => {
  const values = await buildValues(1);
  const { queueDraft, saveDraft, sync } = openStore().getState();

  await Promise.all([queueDraft(draftId, values), saveDraft(draftId, values)]);
  await sync();

  expect(await findSubmissions()).toHaveLength(1);
});

test('a sent draft leaves no file or key on the device', async () => {
  await submit(await buildValues(1));

  expect([...dependencies.files.bytesByPath.keys(), ...dependencies.storage.values.keys()]).toEqual(
    [],
  );
});

test('a draft whose photo file is missing keeps its text and names the cause', async () => {
  const values = await buildValues(1);
  dependencies.files.bytesByPath.clear();

  const { drafts } = await submit(values);

  expect(drafts).toMatchObject([
    { values, isQueued: false, refusal: { reason: 'photoFileMissing' } },
  ]);
});

test('a draft that the server refuses keeps its text and the reason', async () => {
  const values = await buildValues(1);
  dependencies.files.bytesByPath.set(values.photos[0].path, Buffer.from('not an image'));

  const { drafts } = await submit(values);

  expect(drafts).toMatchObject([{ values, isQueued: false, refusal: { reason: 'photoInvalid' } }]);
});

describe('after another user signs in', () => {
  let otherUser;

  beforeEach(async () => {
    await submit(await buildValues(1), { fault: 'refuse' });
    otherUser = await createUser(context);
    await signInAs(dependencies, otherUser);
  });

  test('the other user has no drafts', async () => {
    expect((await restartAndSync(otherUser)).drafts).toEqual([]);
  });

  test("a sync of the first user's store sends no request", async () => {
    expect(await proxy.countRequests(restartAndSync)).toBe(0);
  });

  test('the draft is sent when the first user returns', async () => {
    await restartAndSync();
    await signInAs(dependencies, user);

    await restartAndSync();

    expect(await findSubmissions()).toHaveLength(1);
  });
});

describe('with 3,000 cached places', () => {
  const ANDROID_ROW_LIMIT = 2_000_000;

  beforeEach(async () => {
    for (let index = 0; index < 3_000; index += 1) {
      await cachePlace(dependencies.storage, {
        id: `place${index}`,
        description: 'x'.repeat(1_500),
      });
    }
  });

  test('places and the draft load from a store that cannot read values over 2 MB', async () => {
    const { storage } = dependencies;
    await openStore().getState().saveDraft(draftId, buildPlaceContent());
    storage.getItem = async (key) => {
      if (storage.values.get(key)?.length > ANDROID_ROW_LIMIT) throw new Error('Row too big');
      return storage.values.get(key) ?? null;
    };

    expect((await restartAndSync()).drafts).toHaveLength(1);
    expect(await readStoredPlace(storage, 'place2999')).toMatchObject({ id: 'place2999' });
  });

  test('full storage gives up the cache to store the draft', async () => {
    const { storage } = dependencies;
    storage.setItem = async (key, value) => {
      if (storage.values.size >= 3_000) throw new Error('Database or disk is full');
      storage.values.set(key, value);
    };

    await openStore().getState().saveDraft(draftId, buildPlaceContent());

    expect((await restartAndSync()).drafts).toHaveLength(1);
  });
});

test('a draft that cannot be stored is reported, and its earlier version is intact', async () => {
  const { saveDraft } = openStore().getState();
  await saveDraft(draftId, { name: 'First version' });
  dependencies.storage.setItem = () => Promise.reject(new Error('Database or disk is full'));

  await expect(saveDraft(draftId, { name: 'Second version' })).rejects.toMatchObject({
    reason: 'storageFull',
  });
  expect((await restartAndSync()).drafts).toMatchObject([{ values: { name: 'First version' } }]);
});

test('a corrupt draft does not hide the others', async () => {
  await openStore().getState().saveDraft(draftId, buildPlaceContent());
  dependencies.storage.values.set(`account:${user.id}:draft:corrupt`, '{"id":');

  expect((await restartAndSync()).drafts).toMatchObject([{ id: draftId }]);
});
