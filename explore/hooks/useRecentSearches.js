import { normalizeText } from '@wendwell/functions/domain/text';
import { useUserId } from '../../auth/hooks/useSession';
import { getAccountKey } from '../../common/storage/jsonStorage';
import { useStoredValue } from '../../common/storage/useStoredValue';

const MAX_RECENT_SEARCH_COUNT = 6;

/** The latest search texts of the current account, or of the guest, newest first. */
export function useRecentSearches() {
  const userId = useUserId();
  const [storedSearches, setStoredSearches] = useStoredValue(
    getAccountKey(userId, 'recentSearches'),
  );
  const recentSearches = Array.isArray(storedSearches) ? storedSearches : [];

  function addRecentSearch(queryText) {
    const normalizedText = normalizeText(queryText);
    if (normalizedText === '') return;
    const otherSearches = recentSearches.filter((text) => normalizeText(text) !== normalizedText);
    setStoredSearches([queryText.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => setStoredSearches([]) };
}
