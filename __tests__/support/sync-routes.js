import { buildEntitlement, buildUser } from './fixtures';

export const buildList = (items) => ({ items, nextCursor: null });

export const buildChanges = (overrides) => ({
  items: [],
  deletedIds: [],
  nextCursor: 'end',
  hasMore: false,
  ...overrides,
});

/** The routes that one sync reads, for an empty account. */
export const buildSyncRoutes = (overrides) => ({
  'GET /me': buildUser(),
  'GET /billing/entitlement': buildEntitlement(),
  'GET /children': buildList([]),
  'GET /groups': buildList([]),
  'GET /stories': buildList([]),
  'GET /stories/changes': buildChanges(),
  ...overrides,
});
