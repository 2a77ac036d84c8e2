import { createUser } from '../support/server/factories.js';
import { EVERYONE, isAllowed, setUpRules } from './setUpRules.js';

const { context, users, getClient, findAllowedUsers } = setUpRules();

// `[path, the field that names the owner, readers]`. OWNER stands for the owner's id.
const SERVER_DOCUMENTS = [
  ['placeIndex/manifest', null, EVERYONE],
  ['placeIndexShards/0', null, EVERYONE],
  ['donations/donation', null, EVERYONE],
  ['places/place/votes/OWNER', 'voterId', ['moderator', 'owner']],
  ['bookings/booking', 'userId', ['moderator', 'owner']],
  ['feed/OWNER_item', 'ownerId', ['owner']],
  ['notifications/OWNER_notification', 'userId', ['owner']],
  ['deviceTokens/hash', 'userId', ['owner']],
  ['blocks/OWNER_blocked', 'blockerId', ['owner']],
  ['inviteAcceptances/OWNER', null, ['owner']],
  ['visitConfirmations/OWNER_place', 'userId', ['owner']],
  ['reviewQueue/place', null, ['moderator']],
  ['reportQueue/place', null, ['moderator']],
  ['auditLog/entry', 'subjectId', ['moderator']],
  ['photos/photo', 'ownerId', []],
  ['photoFiles/photo_full', null, []],
  ['paymentAttempts/attempt', 'userId', []],
  ['dailyQuotas/OWNER_quota', 'userId', []],
  ['usageCounts/day', null, []],
  ['deletedUsers/formerUser', null, []],
  ['unknownCollection/OWNER', 'userId', []],
];

describe.each(SERVER_DOCUMENTS)('%s', (pathTemplate, ownerField, expectedReaders) => {
  const getRef = (client) => client.doc(pathTemplate.replace('OWNER', users.owner.id));
  const buildFields = () => (ownerField ? { [ownerField]: users.owner.id } : {});

  test(`is readable by [${expectedReaders}]`, async () => {
    await getRef(context.firestore).set(buildFields());
    expect(await findAllowedUsers((client) => getRef(client).get())).toEqual(expectedReaders);
  });

  test('is created, updated and deleted by no client', async () => {
    await getRef(context.firestore).delete();
    expect(await findAllowedUsers((client) => getRef(client).set(buildFields()))).toEqual([]);

    await getRef(context.firestore).set(buildFields());
    expect(await findAllowedUsers((client) => getRef(client).set(buildFields()))).toEqual([]);
    expect(await findAllowedUsers((client) => getRef(client).delete())).toEqual([]);
  });
});

test('a voter lists their own votes across places', async () => {
  const listVotes = (client) =>
    client.collectionGroup('votes').where('voterId', '==', users.voter.id).get();
  expect(await findAllowedUsers(listVotes)).toEqual(['voter', 'moderator']);
});

test.each([
  ['a claim that outlived its revocation', 'traveller', 'moderator'],
  ['a profile role without the claim', 'moderator', 'traveller'],
])('%s gives no moderator access', async (_, profileRole, claimRole) => {
  const user = await createUser(context, { role: profileRole });
  expect(
    await isAllowed(getClient({ id: user.id, role: claimRole }).collection('auditLog').get()),
  ).toBe(false);
});
