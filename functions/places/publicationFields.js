/** Returns the server-owned fields of a place at its first publication. */
export function getPublicationFields(publishedAt) {
  return {
    status: 'published',
    publishedAt,
    unconfirmedSince: publishedAt,
    rejectReason: null,
    favouriteCount: 0,
    visitSummary: { travellerCount: 0, lastConfirmedAt: null, countsByTag: {} },
  };
}
