import express from 'express';
import { createWebApp } from '../../functions/web/createWebApp.js';
import { readWebSettings } from '../../functions/web/webSettings.js';
import { findDocuments } from '../support/server/documents.js';
import { createInvite, createPhoto, createPlace, createUser } from '../support/server/factories.js';
import { createIsolatedContext } from '../support/server/serverContext.js';
import { startHttpServer } from '../support/server/startHttpServer.js';

const MARKUP = '"><script>alert(1)</script>';
const SETTINGS = readWebSettings({
  WEB_BASE_URL: 'https://example.org/',
  APPLE_TEAM_ID: 'TEAM',
  IOS_BUNDLE_ID: 'org.example.ios',
  ANDROID_PACKAGE: 'org.example.android',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
});

const context = createIsolatedContext();
let server;
beforeAll(async () => {
  server = await startHttpServer(express().use(express.json(), createWebApp(context, SETTINGS)));
});
afterAll(() => server.close());

const fetchPath = (path, options) => fetch(server.url + path, options);
const fetchText = async (path, options) => (await fetchPath(path, options)).text();

test.each(['', '/thumbnail'])(
  'serves /photos/<id>%s as a JPEG cached for a week',
  async (suffix) => {
    const { headers } = await fetchPath((await createPhoto(context)) + suffix);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toContain('max-age=604800');
  },
);

test.each([
  '/photos/missing',
  '/photos/a%2Fb',
  '/places/missing',
  '/places/__id__',
  '/places/%E0',
  '/invites/22222222',
  '/invites/x',
  '/',
])('answers %s with 404', async (path) => {
  expect((await fetchPath(path)).status).toBe(404);
});

describe('the page of a place', () => {
  test('has link-preview tags and a link to the app', async () => {
    const place = await createPlace(context, { photoUrls: ['/photos/cover'] });
    const page = await fetchText(`/places/${place.id}`);
    expect(page).toContain(`<meta property="og:title" content="${place.name}"`);
    expect(page).toContain('<meta property="og:image" content="https://example.org/photos/cover"');
    expect(page).toContain(`href="wendwell://places/${place.id}"`);
  });

  test('escapes the submitter’s text', async () => {
    const place = await createPlace(context, { name: MARKUP, description: MARKUP, town: MARKUP });
    const page = await fetchText(`/places/${place.id}`);
    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script>');
  });

  test('follows the browser’s language', async () => {
    const place = await createPlace(context);
    expect(
      await fetchText(`/places/${place.id}`, { headers: { 'Accept-Language': 'fr-FR' } }),
    ).toContain('Ubud, Indonésie');
  });

  test.each(['pending', 'rejected', 'unpublished'])(
    'does not exist while it is %s',
    async (status) => {
      const place = await createPlace(context, { status });
      expect((await fetchPath(`/places/${place.id}`)).status).toBe(404);
    },
  );
});

test('the page of an invite shows its code and the escaped name of the inviter', async () => {
  const code = await createInvite(
    context,
    await createUser(context, { displayName: 'Bed & <Bike>' }),
  );
  const page = await fetchText(`/invites/${code}`);
  expect(page).toContain('Bed &amp; &lt;Bike&gt; invited you');
  expect(page).toContain(`>${code}<`);
});

test('associates the iOS app with places and invites', async () => {
  const { applinks } = JSON.parse(await fetchText('/.well-known/apple-app-site-association'));
  expect(applinks.details).toEqual([
    { appIDs: ['TEAM.org.example.ios'], components: [{ '/': '/places/*' }, { '/': '/invites/*' }] },
  ]);
});

test('associates the Android app by its certificates', async () => {
  const [{ target }] = JSON.parse(await fetchText('/.well-known/assetlinks.json'));
  expect(target).toMatchObject({
    package_name: 'org.example.android',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});

describe('POST /usage', () => {
  const postUsage = (body) =>
    fetchPath('/usage', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

  test('counts the event by day and stores nothing else', async () => {
    await postUsage({ eventName: 'appOpened', userId: 'user' });
    expect(await findDocuments(context, 'usageCounts')).toEqual([
      {
        id: expect.stringMatching(/^[\d-]{10}_appOpened$/),
        day: expect.any(String),
        eventName: 'appOpened',
        count: 1,
      },
    ]);
  });

  test('refuses an event that is not in the list', async () => {
    expect((await postUsage({ eventName: 'searchedForUbud' })).status).toBe(400);
  });
});
