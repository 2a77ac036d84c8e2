import { getFunctionUrl } from '../../dev/stack/stacks.js';
import { stack } from '../support/browser/environment.js';
import { captureScreen, test } from '../support/browser/fixtures.js';
import { createInvite, createUser } from '../support/server/factories.js';
import { getStackContext } from '../support/server/serverContext.js';

test('the pages that links open without the app', async ({ page }) => {
  const context = getStackContext();
  const inviter = await createUser(context, { displayName: 'Noor Rahman' });
  const pathsByName = {
    place: '/places/sawah-family-homestay',
    invite: `/invites/${await createInvite(context, inviter)}`,
    'not-found': '/places/missing',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(getFunctionUrl(stack, 'web') + path);
    await captureScreen(page, `landing-${name}`);
  }
});
