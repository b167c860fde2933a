import { groupSkills, searchThemes } from '@/components/counselor/catalog-search';

const getIds = (items) => items.map(({ id }) => id);

describe('searchThemes', () => {
  it.each([
    ['a title, in any case', 'TATTLING', ['telling-or-tattling']],
    ['a description', 'five more minutes', ['screen-time']],
    ['the counselor’s term in an id', 'grief', ['grief-and-loss']],
    ['words in any order', 'online safe', ['safe-online']],
    ['nothing for a regular expression', '.*', []],
  ])('matches %s', (_, query, expectedIds) => {
    expect(getIds(searchThemes(query))).toEqual(expectedIds);
  });

  it('returns all 60 for a blank query', () => {
    expect(searchThemes('  ')).toHaveLength(60);
  });
});

describe('groupSkills', () => {
  const options = { query: '', suggestedSkillId: 'five-senses', hasCounselorPro: true };

  it('lists each skill once', () => {
    const ids = getIds(groupSkills(options).flatMap(({ data }) => data));
    expect([ids.length, new Set(ids).size]).toEqual([42, 42]);
  });

  it('puts the suggested skill first', () => {
    expect(getIds(groupSkills(options)[0].data)).toEqual(['five-senses']);
  });

  it('puts the other free skills second without Counselor Pro', () => {
    const [, freeSection] = groupSkills({ ...options, hasCounselorPro: false });
    expect(getIds(freeSection.data)).toEqual(['belly-breathing', 'squeeze-and-release']);
  });

  it('omits the sections that a query empties', () => {
    const sections = groupSkills({ ...options, query: 'turtle' });
    expect(sections.map(({ title }) => title)).toEqual(['Relaxing the body']);
  });
});
