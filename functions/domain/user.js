import { z } from 'zod';
import { createOptionalTextSchema } from './optionalText.js';
import { getWords } from './text.js';

export const USER_LIMITS = { displayNameMin: 2, displayNameMax: 40, bioMax: 160 };

const SEARCH_PREFIX_MAX_LENGTH = 20;

export const profileSchema = z.object({
  displayName: z
    .string('displayNameTooShort')
    .trim()
    .min(USER_LIMITS.displayNameMin, 'displayNameTooShort')
    .max(USER_LIMITS.displayNameMax, 'displayNameTooLong'),
  bio: createOptionalTextSchema(USER_LIMITS.bioMax, 'bioTooLong'),
});

function getSearchCharacters(words) {
  return Array.from(words.join('')).slice(0, SEARCH_PREFIX_MAX_LENGTH);
}

/** Returns the value to look up in `users.searchPrefixes`, or '' when there is nothing to search. */
export function getPeopleSearchKey(queryText) {
  return getSearchCharacters(getWords(queryText)).join('');
}

/** Returns every search key that matches `displayName`, starting from any of its words. */
export function getSearchPrefixes(displayName) {
  const words = getWords(displayName);
  const prefixes = words.flatMap((_, index) => {
    const characters = getSearchCharacters([...words.slice(index), ...words.slice(0, index)]);
    return characters.map((__, lastIndex) => characters.slice(0, lastIndex + 1).join(''));
  });
  return Array.from(new Set(prefixes));
}
