const TIMESTAMP = '2027-01-04T19:00:00.000Z';

export const buildUser = (overrides) => ({
  id: 'user-1',
  email: 'dana@example.com',
  role: 'parent',
  plan: 'free',
  timeZone: 'UTC',
  storyWriter: 'template',
  hasAcceptedLlmNotice: false,
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildEntitlement = (overrides) => ({
  plan: 'free',
  willRenew: false,
  remainingFreeStoryCount: 3,
  freeStoriesRenewAt: '2027-02-01T12:00:00.000Z',
  ...overrides,
});

export const buildChild = (overrides) => ({
  id: 'child-1',
  ownerId: 'user-1',
  name: 'Mila',
  heroFirstName: overrides?.name ?? 'Mila',
  age: 5,
  readingLevel: 'pre_reader',
  interests: [],
  friends: [],
  favorites: [],
  excludedTopics: [],
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildGroup = (overrides) => ({
  id: 'group-1',
  ownerId: 'user-1',
  name: 'Sunflower Room',
  childIds: [],
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export function buildStory(overrides) {
  const pages = overrides?.pages ?? [
    'Mila was almost asleep. Then something went thump.',
    'Mila lifted her lantern. Up went a long neck.',
  ];
  const scene = {
    location: 'dinosaurs',
    backdrop: 1,
    timeOfDay: 'night',
    framing: 'wide',
    heroes: [{ heroIndex: 0, pose: 'stand', mood: 'happy' }],
    description: 'Mila in the fern meadow.',
  };
  return {
    id: 'story-1',
    ownerId: 'user-1',
    childId: 'child-1',
    mode: 'parent',
    setting: 'Bedtime',
    length: 'short',
    tone: 'calm',
    readingLevel: 'pre_reader',
    title: 'Mila and the Sleepy Giant',
    pages,
    scenes: pages.map(() => scene),
    heroes: [{ childId: 'child-1', name: 'Mila', age: 5 }],
    status: 'ready',
    audioStatus: 'none',
    voice: 'standard',
    favorite: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
