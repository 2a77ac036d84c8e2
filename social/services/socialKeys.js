export const socialKeys = {
  all: ['social'],
  blocks: (userId) => ['social', 'blocks', userId],
  feed: (userId) => ['social', 'feed', userId],
  follows: (userId) => ['social', 'follows', userId],
  followList: (userId, kind) => ['social', 'followList', userId, kind],
  invite: (code) => ['social', 'invite', code],
  inviteAcceptance: (userId) => ['social', 'inviteAcceptance', userId],
  notifications: (userId) => ['social', 'notifications', userId],
  people: (searchKey) => ['social', 'people', searchKey],
  profilePlaces: (userId, kind) => ['social', 'profilePlaces', userId, kind],
  settings: (userId) => ['social', 'settings', userId],
  topContributors: ['social', 'topContributors'],
};
