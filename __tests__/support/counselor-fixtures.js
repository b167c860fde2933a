import { summarizeStory } from '@/store/library-store';

import { buildChild, buildStory } from './fixtures';

export const FREE_COUNSELOR = { user: { role: 'counselor' } };
export const PRO_COUNSELOR = {
  user: { role: 'counselor', plan: 'counselor_pro' },
  entitlement: { plan: 'counselor_pro', remainingFreeStoryCount: null },
};

export const amir = buildChild({
  id: 'amir',
  name: 'Amir Haddad',
  heroFirstName: 'Amir',
  age: 7,
  readingLevel: 'early',
  studentRef: 'RM-2B',
});
export const zoe = buildChild({ id: 'zoe', name: 'Zoë Novak', heroFirstName: 'Zoë', age: 9 });

export const buildSession = ({ student = amir, ...overrides } = {}) =>
  buildStory({
    mode: 'counselor',
    title: 'The Quiet Path',
    pages: ['The worry was heavy.', 'One slow breath went in.'],
    childId: student?.id,
    heroes: [{ childId: student?.id, name: student?.heroFirstName ?? 'Noor', age: 7 }],
    themeId: 'big-worries',
    skillId: 'belly-breathing',
    sessionDate: '2027-01-04',
    ...overrides,
  });

export const buildSessionSummary = (overrides) => summarizeStory(buildSession(overrides));

export const buildReport = (overrides) => ({
  id: 'report-1',
  storyId: 'story-1',
  summary: 'Amir heard a story about a heavy worry.',
  questions: ['Where do you feel worry?', 'Who can you tell?', 'Can you teach me?'],
  homeTip: 'Breathe together at bedtime.',
  isEdited: false,
  createdAt: '2027-01-04T19:00:00.000Z',
  ...overrides,
});
