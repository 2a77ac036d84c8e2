import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { pressButton } from './steps';
import { createModerator } from '../server/factories';
import { getStackContext } from '../server/serverContext';
import { renderApp } from './renderApp';

// On a busy machine userEvent.press can last 500 ms, which a tab takes for a long press.
export async function openTab(label) {
  await fireEventAsync.press(await screen.findByLabelText(new RegExp(`^${label}(,|$)`)));
}

export async function openVotingQueue(voter) {
  const app = await renderApp({ user: voter });
  await openTab('Social');
  await pressButton('Validate places');
  return app;
}

/** Skips other tests' places until `place` shows, and returns the headings that were shown. */
export async function skipToPlace(place) {
  const headings = [];
  for (let placeNumber = 1; ; placeNumber += 1) {
    await screen.findByText(new RegExp(`^${placeNumber} of `));
    headings.push(...screen.getAllByRole('heading').map(({ props }) => props.children));
    if (headings.includes(place.name)) return headings;
    await pressButton('Skip');
  }
}

export async function openModeration(tabLabel) {
  const moderator = await createModerator(getStackContext());
  const app = await renderApp({ user: moderator });
  await openTab('Profile');
  await pressButton('Moderation');
  await fireEventAsync.press(await screen.findByRole('tab', { name: new RegExp(`^${tabLabel}`) }));
  return { app, moderator };
}

/** Returns the queries of the queue card for `place`. */
export async function findQueueCard(place) {
  return within(await screen.findByLabelText(place.name));
}

export async function pressCardButton(place, name) {
  const card = await findQueueCard(place);
  await fireEventAsync.press(await card.findByRole('button', { name }));
}

export function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
