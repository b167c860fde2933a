import {
  filterSessions,
  listStudentOptions,
  searchSessions,
} from '@/components/counselor/session-filters';
import {
  countSkillPractice,
  FORMER_STUDENT_ID,
  groupSessions,
  sortSessions,
} from '@/components/counselor/sessions';

import { amir, buildSessionSummary, zoe } from '../../support/counselor-fixtures';

const students = [amir, zoe];
const sessions = [
  { id: 'zoe-worry', student: zoe },
  { id: 'amir-friend', themeId: 'making-friends', skillId: 'five-senses', title: 'Hello First' },
  { id: 'amir-worry-old', sessionDate: '2026-12-01' },
  { id: 'amir-worry-new', sessionDate: '2027-01-08' },
  { id: 'unlinked', student: null },
].map(buildSessionSummary);

const getIds = (items) => items.map(({ id }) => id);
const getKeys = (rows) => rows.map(({ key }) => key);

describe('groupSessions', () => {
  it('orders by student, then theme, then newest date, with former students last', () => {
    expect(getKeys(groupSessions(sessions, students))).toEqual([
      'amir',
      'amir/big-worries',
      'amir-worry-new',
      'amir-worry-old',
      'amir/making-friends',
      'amir-friend',
      'zoe',
      'zoe/big-worries',
      'zoe-worry',
      FORMER_STUDENT_ID,
      `${FORMER_STUDENT_ID}/big-worries`,
      'unlinked',
    ]);
  });

  it('keeps a story whose student is missing from the profiles', () => {
    expect(getKeys(groupSessions([buildSessionSummary()], [zoe]))).toContain('story-1');
  });

  it('keeps a story whose theme is missing from the catalog', () => {
    const session = buildSessionSummary({ themeId: 'from-a-newer-server' });
    expect(getKeys(groupSessions([session], students))).toContain('story-1');
  });
});

it('sorts the sessions of one day by creation time', () => {
  const morning = buildSessionSummary({ id: 'morning', createdAt: '2027-01-04T09:00:00Z' });
  const afternoon = buildSessionSummary({ id: 'afternoon', createdAt: '2027-01-04T14:00:00Z' });
  expect(getIds(sortSessions([morning, afternoon]))).toEqual(['afternoon', 'morning']);
});

it.each([
  [{ studentId: 'amir', themeId: 'big-worries' }, ['amir-worry-old', 'amir-worry-new']],
  [{ studentId: FORMER_STUDENT_ID }, ['unlinked']],
  [{ studentId: 'zoe', themeId: 'making-friends' }, []],
])('filters by %j', (filters, expectedIds) => {
  expect(getIds(filterSessions(sessions, { dateRange: 'any', ...filters }))).toEqual(expectedIds);
});

it('filters by the session date, not the creation time', () => {
  const backdated = buildSessionSummary({
    sessionDate: '2020-01-01',
    createdAt: new Date().toISOString(),
  });
  expect(filterSessions([backdated], { dateRange: 'last_7_days' })).toEqual([]);
});

it.each([
  ['a name without its accent', 'zoe', ['zoe-worry']],
  ['a student label', 'rm-2b', ['amir-friend', 'amir-worry-old', 'amir-worry-new']],
  ['a title', 'hello', ['amir-friend']],
  ['a theme', 'making a friend', ['amir-friend']],
])('searches by %s', (_, query, expectedIds) => {
  expect(getIds(searchSessions(sessions, students, query))).toEqual(expectedIds);
});

it('offers only the students who have a session as filters', () => {
  const options = listStudentOptions([buildSessionSummary()], students);
  expect(options.map(({ label }) => label)).toEqual(['All students', 'Amir Haddad']);
});

it('counts skills, most practiced first', () => {
  const practice = countSkillPractice(sessions.slice(1));
  expect(practice.map(({ skill, sessionCount }) => [skill.id, sessionCount])).toEqual([
    ['belly-breathing', 3],
    ['five-senses', 1],
  ]);
});
