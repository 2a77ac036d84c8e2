import { isConnectionError } from '../../common/firebase/errors.js';
import { STACKS } from '../../dev/stack/stacks.js';
import { createServiceDependencies } from '../support/app/createServiceDependencies.js';
import { FAULTS, startFaultProxy } from '../support/network/faultProxy.js';
import { createModerator } from '../support/server/factories.js';
import { createQueueFixture } from '../support/server/queueFactories.js';
import { getStackContext } from '../support/server/serverContext.js';
import { MEMBER_WRITES } from './memberWrites.js';
import { MODERATOR_WRITES } from './moderatorWrites.js';

// A case takes the signed-in user, who may vote and moderate. It resolves to `send(dependencies)`,
// which the user can retry, and `verify()`, which asserts exactly one effect. Submissions,
// favourites and payments have retry logic and fault tests of their own.
const WRITES = { ...MEMBER_WRITES, ...MODERATOR_WRITES };

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

const { createQueuedPlace, deleteQueuedPlaces } = createQueueFixture(getStackContext());
afterEach(deleteQueuedPlaces);

let proxy;
beforeAll(async () => {
  proxy = await startFaultProxy(STACKS.test);
});
afterAll(() => proxy.close());

async function prepareWrite(writeName) {
  const user = await createModerator(getStackContext(), { publishedPlaceCount: 5 });
  const dependencies = await createServiceDependencies({ user, stack: proxy.stack });
  const { send, verify } = await WRITES[writeName](user, createQueuedPlace);
  return { sendWrite: () => send(dependencies), verify };
}

test.each(Object.keys(WRITES))(
  '%s reports any fault at any request, and its retry has one effect',
  async (writeName) => {
    const requestCount = await proxy.countRequests((await prepareWrite(writeName)).sendWrite);
    expect(requestCount).toBeGreaterThan(0);

    for (let firstRequestIndex = 0; firstRequestIndex < requestCount; firstRequestIndex += 1) {
      for (const fault of FAULTS) {
        const { sendWrite, verify } = await prepareWrite(writeName);
        await proxy.runWithFault({ fault, firstRequestIndex }, async () => {
          expect(await sendWrite().catch(isConnectionError)).toBe(true);
        });
        await sendWrite();
        await verify();
      }
    }
  },
);
