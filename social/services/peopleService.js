import { limit, orderBy, where } from 'firebase/firestore/lite';
import { getDocumentPage, getDocuments } from '../../common/firebase/documents';

const TOP_CONTRIBUTOR_COUNT = 20;

/** `searchKey` is from the domain's getPeopleSearchKey. */
export function searchPeople(firebaseClient, searchKey, cursor) {
  const constraints = [where('searchPrefixes', 'array-contains', searchKey)];
  return getDocumentPage(firebaseClient, 'users', constraints, { cursor });
}

export function getTopContributors(firebaseClient) {
  return getDocuments(firebaseClient, 'users', [
    where('publishedPlaceCount', '>', 0),
    orderBy('publishedPlaceCount', 'desc'),
    limit(TOP_CONTRIBUTOR_COUNT),
  ]);
}
