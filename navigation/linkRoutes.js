import { documentIdSchema } from '@wendwell/functions/domain/documentId';
import { inviteCodeSchema } from '@wendwell/functions/domain/invite';
import { CATEGORIES } from '@wendwell/functions/domain/place';

const MAX_LOCATION_QUERY_LENGTH = 120;
// These only bring the app to the foreground: its plain link, the return from a bank's page, and the
// launcher of a development build.
const IGNORED_SECTIONS = ['', 'return', 'expo-development-client'];
// Chat apps often make the punctuation after a link part of it.
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!)]{1,3}$/;

function getExploreRoute(searchParams) {
  const category = searchParams.get('category')?.trim().toLowerCase();
  const locationQuery = searchParams
    .get('locationQuery')
    ?.trim()
    .slice(0, MAX_LOCATION_QUERY_LENGTH);
  const isKnownCategory = CATEGORIES.includes(category);
  const isNearby = isKnownCategory || ['true', '1'].includes(searchParams.get('nearby'));
  const params = {
    ...(isKnownCategory && { category }),
    ...(locationQuery ? { locationQuery } : isNearby && { nearby: true }),
  };
  return { name: 'Tabs', params: { screen: 'Explore', params } };
}

function findRoute(section, id, searchParams) {
  switch (section) {
    case 'explore':
      return getExploreRoute(searchParams);
    case 'widgets':
      return { name: 'WidgetsAndShortcuts' };
    case 'places': {
      const placeId = documentIdSchema.safeParse(id).data;
      return placeId && { name: 'PlaceDetail', params: { placeId } };
    }
    case 'invites': {
      const code = inviteCodeSchema.safeParse(id).data;
      return code && { name: 'Invite', params: { code } };
    }
    default:
      return undefined;
  }
}

/** Returns the root stack's route for `path`, a link without its origin, or null when it opens no screen. */
export function getLinkRoute(path) {
  const [, pathname, query = ''] = path.match(/^([^?#]*)(?:\?([^#]*))?/);
  const [section = '', id] = pathname
    .replace(TRAILING_PUNCTUATION_PATTERN, '')
    .split('/')
    .filter(Boolean);
  if (IGNORED_SECTIONS.includes(section)) return null;
  return (
    findRoute(section.toLowerCase(), id, new URLSearchParams(query)) ?? { name: 'LinkNotFound' }
  );
}
