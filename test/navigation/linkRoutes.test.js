import { assert, constantFrom, property, string } from 'fast-check';
import { getLinkRoute } from '../../navigation/linkRoutes';

test.each(['places/abc-1', '/places/abc-1/', '/Places/abc-1?utm=x#top', '/places/abc-1).'])(
  '%s opens the place',
  (path) => {
    expect(getLinkRoute(path)).toEqual({ name: 'PlaceDetail', params: { placeId: 'abc-1' } });
  },
);

test('an invite code is normalised', () => {
  expect(getLinkRoute('/invites/abcd2345')).toEqual({
    name: 'Invite',
    params: { code: 'ABCD2345' },
  });
});

test.each([
  ['explore', {}],
  ['explore?nearby=true', { nearby: true }],
  ['explore?category=restaurant', { category: 'restaurant', nearby: true }],
  ['explore?category=restaurant&locationQuery=', { category: 'restaurant', nearby: true }],
  [
    'explore?category=Activity&locationQuery=S%C3%A3o+Paulo',
    { category: 'activity', locationQuery: 'São Paulo' },
  ],
  ['explore?category=casino&locationQuery=Lima', { locationQuery: 'Lima' }],
  [`explore?locationQuery=${'a'.repeat(500)}`, { locationQuery: 'a'.repeat(120) }],
])('Explore link %# gets its parameters', (path, expectedParams) => {
  expect(getLinkRoute(path)).toEqual({
    name: 'Tabs',
    params: { screen: 'Explore', params: expectedParams },
  });
});

test.each([
  'places',
  'places/%2E%2E%2Fusers',
  'places/__id__',
  'invites/short',
  'Moderation',
  'constructor',
])('%s is not found', (path) => {
  expect(getLinkRoute(path)).toEqual({ name: 'LinkNotFound' });
});

test.each(['', '/', 'return?status=ok', 'expo-development-client/?url=x'])(
  '%j opens no screen',
  (path) => {
    expect(getLinkRoute(path)).toBeNull();
  },
);

test('any text gives a route that is open to guests, or null', () => {
  const publicRouteNames = [
    undefined,
    'Tabs',
    'PlaceDetail',
    'Invite',
    'WidgetsAndShortcuts',
    'LinkNotFound',
  ];
  const prefixes = constantFrom('', 'places/', 'invites/', 'explore?locationQuery=');

  assert(
    property(prefixes, string({ unit: 'binary' }), (prefix, text) => {
      expect(publicRouteNames).toContain(getLinkRoute(prefix + text)?.name);
    }),
    { seed: 1 },
  );
});
