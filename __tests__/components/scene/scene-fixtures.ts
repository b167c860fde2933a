import type { Scene } from '@/services/api/types';

export const heroes = Array.from({ length: 8 }, (_, index) => ({ age: 4 + index }));

export function createSceneHeroes(heroCount: number, pose = 'stand') {
  return Array.from({ length: heroCount }, (_, heroIndex) => ({ heroIndex, pose, mood: 'happy' }));
}

export function createScene(overrides: Partial<Scene> = {}): Scene {
  return {
    location: 'forest',
    backdrop: 1,
    timeOfDay: 'day',
    framing: 'wide',
    heroes: createSceneHeroes(1),
    description: 'Mila stands in the clearing.',
    ...overrides,
  };
}
