import { filterSummaries } from '@/components/library/story-filters';

const NOW = new Date(2027, 0, 13, 12);
const buildSummary = (id, overrides) => ({
  id,
  childIds: [],
  favorite: false,
  createdAt: NOW.toISOString(),
  ...overrides,
});
const filterIds = (summaries, filters) =>
  filterSummaries(summaries, { dateRange: 'any', ...filters }, NOW).map(({ id }) => id);

it('finds a child in their group’s stories too', () => {
  expect(
    filterIds(
      [buildSummary('group', { childIds: ['a', 'b'] }), buildSummary('other', { childIds: ['a'] })],
      { childId: 'b' },
    ),
  ).toEqual(['group']);
});

it('keeps only favorites', () => {
  expect(
    filterIds([buildSummary('liked', { favorite: true }), buildSummary('other')], {
      isFavoriteOnly: true,
    }),
  ).toEqual(['liked']);
});

it('counts today as one of the last 7 days', () => {
  const summaries = [
    buildSummary('inside', { createdAt: new Date(2027, 0, 7).toISOString() }),
    buildSummary('outside', { createdAt: new Date(2027, 0, 6, 23, 59).toISOString() }),
  ];
  expect(filterIds(summaries, { dateRange: 'last_7_days' })).toEqual(['inside']);
});

it('dates a counselor story by its session', () => {
  expect(
    filterIds([buildSummary('redated', { sessionDate: '2027-01-12' })], { dateRange: 'today' }),
  ).toEqual([]);
});
