import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/app/renderApp';
import { openTab, waitForRemoval } from '../support/app/reviewSteps';
import { fillField, pressButton, pressText } from '../support/app/steps';
import { callHandler } from '../support/server/callHandler';
import { findDocuments, readDocument } from '../support/server/documents';
import {
  createFavourite,
  createFollow,
  createInvite,
  createPlace,
  createUser,
} from '../support/server/factories';
import { getStackContext } from '../support/server/serverContext';
import { openSocialTab } from '../support/social/steps';

const context = getStackContext();
let user;
let otherUser;

const readFollow = (follower, followee) =>
  readDocument(context, `follows/${follower.id}_${followee.id}`);

async function openOtherProfile() {
  await pressButton('Find people');
  await fillField('Search by name', otherUser.displayName);
  await pressText(otherUser.displayName);
}

beforeEach(async () => {
  [user, otherUser] = await Promise.all([createUser(context), createUser(context)]);
});

describe('feed', () => {
  /** Resolves to the item's sentence once the trigger has added it to the feed of `user`. */
  async function createFeedItem(placeFields) {
    const place = await createPlace(context, placeFields);
    await createFollow(context, user, otherUser);
    await createFavourite(context, otherUser, place);
    await waitFor(async () =>
      expect(await findDocuments(context, 'feed', { placeId: place.id })).toHaveLength(1),
    );
    return `${otherUser.displayName} saved ${place.name}`;
  }

  test('following a member adds their earlier discovery', async () => {
    await createPlace(context, { submittedBy: otherUser.id });
    await openSocialTab(user);
    await pressButton('Find people');
    await fillField('Search by name', otherUser.displayName);

    await pressButton(`Follow ${otherUser.displayName}`);
    await pressButton('Back');

    expect(await screen.findByText(`${otherUser.displayName} discovered a place`)).toBeVisible();
  });

  test('unfollowing a member removes their items', async () => {
    const sentence = await createFeedItem();
    await openSocialTab(user);
    await fireEventAsync.press(await screen.findByLabelText(otherUser.displayName));

    await pressButton(/tap to unfollow$/);
    await pressButton('Back');

    await waitForRemoval(sentence);
    expect(await readFollow(user, otherUser)).toBeUndefined();
  });

  test('pull to refresh shows a new item, with markup in its name as text', async () => {
    await openSocialTab(user);
    await screen.findByText(/^Nothing here yet/);
    const sentence = await createFeedItem({ name: '<b>Bed</b> & {{count}} <actor/>' });

    await fireEventAsync(screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1), 'refresh');

    expect(await screen.findByText(sentence)).toBeVisible();
  });

  test('the last loaded page shows after a restart offline', async () => {
    const sentence = await createFeedItem();
    const app = await openSocialTab(user);
    await screen.findByText(sentence);

    await app.setIsOnline(false);
    await app.restart();
    await openTab('Social');

    expect(await screen.findByText(sentence)).toBeVisible();
  });

  test('a failed first load is an error and not an empty feed', async () => {
    await openSocialTab(user, { isOnline: false });

    expect(await screen.findByText("Couldn't load your feed")).toBeVisible();
  });
});

describe('profiles', () => {
  test("a profile lists the member's favourites", async () => {
    const place = await createPlace(context);
    await createFavourite(context, otherUser, place);
    await openSocialTab(user);
    await openOtherProfile();

    await pressText('Favourites');

    expect(await screen.findByText(place.name)).toBeVisible();
  });

  test('Follow is disabled while it is unknown whom the user follows', async () => {
    const appFetch = global.fetch;
    const fetchSpy = jest
      .spyOn(global, 'fetch')
      .mockImplementation((url, options) =>
        options?.body?.includes('"follows"')
          ? Promise.reject(new TypeError('Failed'))
          : appFetch(url, options),
      );
    await openSocialTab(user);

    await openOtherProfile();

    expect(await screen.findByLabelText(`Follow ${otherUser.displayName}`)).toBeDisabled();
    fetchSpy.mockRestore();
  });

  test('blocking a follower ends their follow', async () => {
    await createFollow(context, otherUser, user);
    await openSocialTab(user);
    await openOtherProfile();

    await pressButton(`Block ${otherUser.displayName}`);
    await pressButton('Block');

    expect(await screen.findByText(`You blocked ${otherUser.displayName}`)).toBeVisible();
    expect(await readFollow(otherUser, user)).toBeUndefined();
  });

  test('a block can be lifted from Blocked people', async () => {
    await callHandler(context, user, 'setBlock', { userId: otherUser.id, isBlocked: true });
    await renderApp({ user });
    await openTab('Profile');
    await pressText('Account and settings');
    await pressText('Blocked people');

    await pressButton(`Unblock ${otherUser.displayName}`);

    await screen.findByText("You haven't blocked anyone");
    expect(await findDocuments(context, 'blocks', { blockerId: user.id })).toEqual([]);
  });

  test('a blocked user is told that they cannot follow', async () => {
    await callHandler(context, otherUser, 'setBlock', { userId: user.id, isBlocked: true });
    await openSocialTab(user);
    await openOtherProfile();

    await pressButton(`Follow ${otherUser.displayName}`);

    expect(await screen.findByText("You can't follow this person.")).toBeOnTheScreen();
  });
});

describe('invites', () => {
  const createInviteUrl = async (inviter) =>
    `wendwell://invites/${await createInvite(context, inviter)}`;

  test('the card shares a link with the code that is stored for the user', async () => {
    const { share, config } = await openSocialTab(user);

    await pressText('Invite friends');

    await waitFor(() => expect(share.shareLink).toHaveBeenCalled());
    const [invite] = await findDocuments(context, 'invites', { inviterId: user.id });
    expect(share.shareLink).toHaveBeenCalledWith({
      message: expect.stringContaining(invite.id),
      url: `${config.webBaseUrl}/invites/${invite.id}`,
    });
  });

  test("a guest's tap on the card continues after sign-in", async () => {
    const app = await openSocialTab();
    await pressText('Invite friends');

    await app.signIn(user);

    await waitFor(() => expect(app.share.shareLink).toHaveBeenCalled());
  });

  test('an invite that a guest opened is accepted at sign-in after a restart', async () => {
    const app = await renderApp({ initialUrl: await createInviteUrl(otherUser) });
    await screen.findByText(`${otherUser.displayName} invited you`);
    await app.restart();

    await app.signIn(user);

    expect(await screen.findByText(`You now follow ${otherUser.displayName}`)).toBeOnTheScreen();
    expect(await readFollow(user, otherUser)).toBeDefined();
  });

  test('Undo ends the follow that an invite created', async () => {
    await renderApp({ user, initialUrl: await createInviteUrl(otherUser) });
    await pressButton('Accept invite');

    await pressText('Undo');

    await screen.findByRole('button', { name: `Follow ${otherUser.displayName}` });
    expect(await readFollow(user, otherUser)).toBeUndefined();
  });

  test('a code typed in lower case finds its inviter', async () => {
    const code = await createInvite(context, otherUser);
    await openSocialTab();
    await pressText('Have an invite code?');

    await fillField('Invite code', ` ${code.toLowerCase()} `);
    await pressButton('Continue');

    expect(await screen.findByText(`${otherUser.displayName} invited you`)).toBeVisible();
  });

  test("one's own invite cannot be accepted", async () => {
    await renderApp({ user, initialUrl: await createInviteUrl(user) });

    expect(await screen.findByText('This is your own invite')).toBeVisible();
    expect(screen.queryByText('Accept invite')).toBeNull();
  });

  test('an unknown code is offered for correction', async () => {
    await renderApp({ initialUrl: 'wendwell://invites/ABCD2345' });

    expect(await screen.findByText(/^No invite has this code/)).toBeVisible();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
  });
});
